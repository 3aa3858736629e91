import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { fontFamily } from './theme.ts';

export const FONTS = {
  [fontFamily.regular]: IBMPlexSansArabic_400Regular,
  [fontFamily.medium]: IBMPlexSansArabic_500Medium,
  [fontFamily.semibold]: IBMPlexSansArabic_600SemiBold,
};

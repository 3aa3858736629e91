import { Dimensions } from 'react-native';

/** The phone's own setting for the size of text, where 1 is the usual size. */
export function setTextScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

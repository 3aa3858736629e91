import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type Screens = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

/** `useNavigation` with the stack's own `replace` and `push`. */
export function useStack(): NativeStackNavigationProp<Screens> {
  return useNavigation<NativeStackNavigationProp<Screens>>();
}

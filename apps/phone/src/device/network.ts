import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has any network, until the function that it returns is called. */
export type WatchNetwork = (onChange: (isConnected: boolean) => void) => () => void;

// Only our own server matters, so the library's probe of an outside address is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork: WatchNetwork = (onChange) =>
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));

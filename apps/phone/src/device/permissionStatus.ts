/** `blocked` means that only the system's settings can change it. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

export interface SystemAnswer {
  granted: boolean;
  canAskAgain: boolean;
}

export function statusOf({ granted, canAskAgain }: SystemAnswer): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

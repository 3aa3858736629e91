import { TargetsScreen } from './TargetsScreen.tsx';

export const targetScreens = { Targets: TargetsScreen };

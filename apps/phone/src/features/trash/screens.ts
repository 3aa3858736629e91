import { TrashScreen } from './TrashScreen.tsx';

export const trashScreens = { Trash: TrashScreen };

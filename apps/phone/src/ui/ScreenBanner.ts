import { createContext, type ReactNode } from 'react';

/** What every screen shows under its header, such as the progress of an upload. */
export const ScreenBanner = createContext<ReactNode>(null);

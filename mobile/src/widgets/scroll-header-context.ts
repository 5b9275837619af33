import { createContext, type ReactElement } from 'react';

/** The title and toolbar of a screen that has no room to fix them. The screen's scroll view renders them. */
export const ScrollHeaderContext = createContext<ReactElement | null>(null);

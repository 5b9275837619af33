import { createContext, use } from 'react';

import type { ActionRowProps } from './rows';

interface SheetButton {
  label: string;
  /** The sheet closes when this succeeds, and shows the error when it rejects. */
  onPress: (comment: string) => unknown;
}

export interface SheetContent {
  title: string;
  /** Names the object. */
  subtitle?: string;
  /** States the consequence. */
  message?: string;
  /** Adds a text field, whose value the buttons receive. */
  commentLabel?: string;
  menuItems?: (ActionRowProps | false)[];
  buttons?: SheetButton[];
  dismissLabel?: string;
}

/** Opens a bottom sheet in place of any that is open. */
type ShowSheet = (content: SheetContent) => void;

export const SheetContext = createContext<ShowSheet | null>(null);

export function useShowSheet(): ShowSheet {
  const showSheet = use(SheetContext);
  if (!showSheet) throw new Error('useShowSheet requires a SheetProvider');
  return showSheet;
}

import { useWindowDimensions } from 'react-native';

/** The narrowest window, at a font scale of 1, in which text fits beside a tile, an avatar or an icon. */
const MIN_ROW_LAYOUT_WIDTH = 270;

/** Whether the text is so large for the window that layouts must give it the full width and height. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}

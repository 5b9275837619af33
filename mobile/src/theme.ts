import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  screen: '#000000',
  card: '#222222',
  sheet: '#161616',
  divider: '#303030',
  border: '#4A4A4A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  primary: '#B12020',
  heading: '#E5484D',
  error: '#F47171',
  accent: '#62D0F5',
  accentLight: '#BDEBFB',
  avatar: '#003F89',
  text: '#FFFFFF',
  detail: '#BDBDBD',
  inactive: '#A8A8A8',
  success: '#7BD88F',
  warning: '#F5C462',
} as const;

export type ColorName = keyof typeof colors;

export const liturgicalColors = {
  green: '#3FA65A',
  purple: '#8E5BD0',
  white: '#FFFFFF',
  red: '#D93636',
  rose: '#F2A0C0',
  black: '#000000',
} as const;

export const radii = { button: 6, card: 8, control: 12, avatar: 15 } as const;
export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 48;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string = colors.text,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, color, fontVariant: ['lining-nums'] };
}

export const textStyles = StyleSheet.create({
  brand: createTextStyle('PlayfairDisplay-ExtraBold', 46, 58, colors.heading),
  heading: createTextStyle('PlayfairDisplay-ExtraBold', 32, 42, colors.heading),
  subheading: createTextStyle('PlayfairDisplay-ExtraBold', 25, 32, colors.heading),
  largeTitle: createTextStyle('EBGaramond-SemiBold', 24, 30),
  title: createTextStyle('EBGaramond-SemiBold', 21, 26),
  button: createTextStyle('EBGaramond-SemiBold', 20, 25),
  control: createTextStyle('EBGaramond-SemiBold', 18, 24),
  scripture: createTextStyle('EBGaramond-Regular', 20, 28),
  input: createTextStyle('Roboto-Regular', 18, 24),
  body: createTextStyle('Roboto-Regular', 16, 22),
  detail: createTextStyle('Roboto-Regular', 14, 20, colors.detail),
  label: createTextStyle('Roboto-Medium', 13, 17),
  badge: createTextStyle('Roboto-Medium', 12, 16),
});

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  /** Wraps onto further lines when the text is enlarged. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 8 },
  spaceBetween: { justifyContent: 'space-between' },
  stack: { gap: 10 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, textStyles } from '../theme';

type TextVariant = keyof typeof textStyles;

// Display sizes grow less than body text, as in both platforms' type scales, so that a word still fits a line.
// The limit of `badge` keeps four tab labels on one row.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  brand: 1.25,
  heading: 1.25,
  subheading: 1.25,
  largeTitle: 1.6,
  title: 1.75,
  button: 1.6,
  control: 1.6,
  badge: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Renders nothing if `children` is empty, so that optional text needs no condition. */
export const AppText = ({
  variant = 'body',
  color,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement | null =>
  children || children === 0 ? (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], color && { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {children}
    </Text>
  ) : null;

export const SectionTitle = ({
  children,
  style,
}: Pick<TextProps, 'style'> & { children: string }): ReactElement => (
  <AppText role="heading" variant="title" color="accent" style={[styles.sectionTitle, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
  sectionTitle: { maxWidth: '100%', marginTop: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, textStyles } from '../theme';

type TextVariant = keyof typeof textStyles;

// Display sizes grow less than body text, as in both platforms' type scales, so that a word still fits a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  brand: 1.25,
  heading: 1.25,
  subheading: 1.25,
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

export const SectionTitle = ({ children }: { children: string }): ReactElement => (
  <AppText role="heading" variant="title" color="accent" style={styles.sectionTitle}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
  sectionTitle: { marginTop: 6 },
});

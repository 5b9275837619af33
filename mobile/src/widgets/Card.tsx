import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii } from '../theme';
import { PressTarget } from './PressTarget';
import type { PressHandler } from './use-async-action';

interface CardProps {
  children: ReactNode;
  /** A pressable card must contain no other control. */
  onPress?: PressHandler;
  outlineColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ children, onPress, outlineColor, style }: CardProps): ReactElement => {
  const cardStyle = [
    styles.card,
    outlineColor && [styles.outlined, { borderColor: colors[outlineColor] }],
    style,
  ];
  return onPress ? (
    <PressTarget onPress={onPress} style={cardStyle}>
      {children}
    </PressTarget>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

export const Divider = (): ReactElement => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, borderRadius: radii.card, backgroundColor: colors.card },
  outlined: { borderWidth: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
});

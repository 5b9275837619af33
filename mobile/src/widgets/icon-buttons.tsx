import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, SCREEN_MARGIN } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { CountBadge } from './badges';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';
import type { PressHandler } from './use-async-action';

export interface IconAction {
  label: string;
  icon: IconName;
  onPress: PressHandler;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export const IconButton = ({
  label,
  icon,
  onPress,
  color,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement => (
  <PressTarget aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
    <Icon name={icon} color={color} />
    <CountBadge count={badgeCount} />
  </PressTarget>
);

/** Sits under the content if the text is large, because it would cover a whole word. */
export const FloatingAddButton = ({ label, onPress }: Omit<IconAction, 'icon'>): ReactElement =>
  useIsTextLarge() ? (
    <View style={styles.docked}>
      <Button variant="accent" icon="add" label={label} onPress={onPress} />
    </View>
  ) : (
    <PressTarget aria-label={label} onPress={onPress} style={[styles.iconButton, styles.floating]}>
      <Icon name="add" size={32} color="screen" />
    </PressTarget>
  );

const styles = StyleSheet.create({
  iconButton: { alignItems: 'center' },
  docked: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: 56,
    height: 56,
    borderRadius: radii.avatar,
    backgroundColor: colors.accent,
  },
});

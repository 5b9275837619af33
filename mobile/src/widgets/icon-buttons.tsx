import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, SCREEN_MARGIN } from '../theme';
import { CountBadge } from './badges';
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

export const FloatingAddButton = ({ label, onPress }: Omit<IconAction, 'icon'>): ReactElement => (
  <PressTarget aria-label={label} onPress={onPress} style={[styles.iconButton, styles.floating]}>
    <Icon name="add" size={32} color="screen" />
  </PressTarget>
);

const styles = StyleSheet.create({
  iconButton: { alignItems: 'center' },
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, layoutStyles, radii } from '../theme';
import { getInitials } from '../utilities/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusLabel {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export const StatusBadge = ({ label, color, icon }: StatusLabel): ReactElement => (
  <View style={[styles.status, { borderColor: colors[color] }]}>
    {icon && <Icon name={icon} size={14} color={color} />}
    <AppText variant="label" color={color} style={layoutStyles.shrink}>
      {label}
    </AppText>
  </View>
);

/** Overlays the top right corner of its parent, whose label states the count. */
export const CountBadge = ({ count }: { count: number }): ReactElement | null =>
  count > 0 ? (
    <View aria-hidden style={styles.count}>
      <AppText variant="badge" color="screen">
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;

export const Avatar = ({ displayName }: { displayName: string }): ReactElement => (
  <View aria-hidden style={styles.avatar}>
    <AppText variant="label" style={styles.initials}>
      {getInitials(displayName)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 20,
  },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 20,
    backgroundColor: colors.accent,
  },
  avatar: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.avatar,
    backgroundColor: colors.avatar,
  },
  initials: { fontSize: 15, lineHeight: 20 },
});

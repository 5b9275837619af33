import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInvitationCount } from '../06-Serve/assignment-queries';
import { colors } from '../theme';
import type { TabRoutes } from '../types/routes';
import { formatCount } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { CountBadge } from '../widgets/badges';
import { Icon } from '../widgets/Icon';
import { PressTarget, TAB_ROLE } from '../widgets/PressTarget';

const TAB_ICONS = { Home: 'home', Pray: 'book', Calendar: 'calendar', Serve: 'hand-left' } as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const invitationCount = useInvitationCount();

  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'error' : 'inactive';
        const iconName = TAB_ICONS[name as keyof TabRoutes];
        const badgeCount = name === 'Serve' ? invitationCount : 0;
        return (
          <PressTarget
            key={key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${name}, ${formatCount(badgeCount, 'invitation')}` : name}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? iconName : `${iconName}-outline`} size={26} color={color} />
            <AppText variant="badge" color={color}>
              {name}
            </AppText>
            <View style={styles.badgeAnchor}>
              <CountBadge count={badgeCount} />
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.screen,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 8 },
  badgeAnchor: { position: 'absolute', top: 0, bottom: 0, width: 56 },
});

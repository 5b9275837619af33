import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectParish } from '../store/account-slice';
import { useCurrentUser, useMembership, useStoreDispatch } from '../store/store-hooks';
import { layoutStyles, SCREEN_MARGIN } from '../theme';
import { joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from '../widgets/AppText';
import { Avatar } from '../widgets/badges';
import { Icon } from '../widgets/Icon';
import { IconButton } from '../widgets/icon-buttons';
import { PressTarget } from '../widgets/PressTarget';
import { useShowSheet } from '../widgets/sheet-context';

export const HomeHeader = ({ unreadCount }: { unreadCount: number }): ReactElement => {
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const showSheet = useShowSheet();
  const { displayName, memberships } = useCurrentUser();
  const activeParish = useMembership().parish;
  const isTextLarge = useIsTextLarge();

  const showParishes = (): void =>
    showSheet({
      title: 'Your parishes',
      menuItems: memberships.map(({ parish: { id, name, city } }) => ({
        icon: id === activeParish.id ? 'checkmark-circle' : 'ellipse-outline',
        label: name,
        detail: joinDetails(city, id === activeParish.id && 'Selected'),
        onPress: () => dispatch(selectParish(id)),
      })),
    });

  const parishName = (
    <AppText
      role="heading"
      variant={isTextLarge ? 'control' : 'title'}
      isCentered
      numberOfLines={2}
      style={layoutStyles.shrink}
    >
      {activeParish.name}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <PressTarget onPress={() => navigation.navigate('Profile')} style={styles.avatar}>
        <View role="img" aria-label="Profile">
          <Avatar displayName={displayName} />
        </View>
      </PressTarget>
      {memberships.length > 1 ? (
        <PressTarget
          aria-label={`${activeParish.name}, switch parish`}
          onPress={showParishes}
          style={styles.parish}
        >
          {parishName}
          <Icon name="chevron-down" size={18} />
        </PressTarget>
      ) : (
        <View style={styles.parish}>{parishName}</View>
      )}
      <IconButton
        label={unreadCount > 0 ? `Notices, ${unreadCount} unread` : 'Notices'}
        icon="notifications-outline"
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notices')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 6,
  },
  avatar: { alignItems: 'flex-start' },
  parish: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});

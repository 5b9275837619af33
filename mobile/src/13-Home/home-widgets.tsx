import { type Home, isActionAvailable, type OwnAssignment } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SlotSummary } from '../06-Serve/serve-widgets';
import { useMembership } from '../store/store-hooks';
import { layoutStyles } from '../theme';
import { formatRelativeDay } from '../utilities/dates';
import { formatCount } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useCurrentTime, useParishToday } from '../utilities/use-current-time';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Card, Divider } from '../widgets/Card';
import { Icon, type IconName } from '../widgets/Icon';
import { PressTarget } from '../widgets/PressTarget';
import { Chevron } from '../widgets/rows';

const MIN_TILE_WIDTH = 80;

export const NextAssignmentCard = ({
  assignment: { id, status, slot },
}: {
  assignment: OwnAssignment;
}): ReactElement => {
  const navigation = useAppNavigation();
  const today = useParishToday();
  const now = useCurrentTime();

  return (
    <Card>
      <PressTarget onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: id })}>
        <SlotSummary
          slot={slot}
          note={status === 'checked_in' ? 'checked in' : formatRelativeDay(slot.localStartsAt, today)}
        />
      </PressTarget>
      {slot.isCheckinAvailable && isActionAvailable('checkIn', status, slot, now) && (
        <Button
          icon="qr-code-outline"
          label="Check in"
          onPress={() => navigation.navigate('CheckinScanner')}
        />
      )}
    </Card>
  );
};

export const InvitationBanner = ({ count }: { count: number }): ReactElement => {
  const navigation = useAppNavigation();

  return (
    <Card
      outlineColor="warning"
      onPress={() => navigation.navigate('Tabs', { screen: 'Serve', params: { segment: 'pending' } })}
      style={layoutStyles.row}
    >
      <Icon name="mail-unread-outline" color="warning" />
      <AppText style={layoutStyles.fill}>{`${formatCount(count, 'invitation')} to answer`}</AppText>
      <Chevron />
    </Card>
  );
};

export const GospelCard = ({
  liturgy: { date, title, gospelSnippet, gospelRef, saintName },
}: {
  liturgy: NonNullable<Home['liturgy']>;
}): ReactElement => {
  const navigation = useAppNavigation();

  return (
    <Card>
      <PressTarget
        onPress={() => navigation.navigate('Tabs', { screen: 'Pray', params: { date: undefined } })}
        style={styles.gospel}
      >
        <AppText variant="scripture" numberOfLines={4}>
          {gospelSnippet ?? title}
        </AppText>
        <AppText variant="detail" color="accent">
          {gospelRef}
        </AppText>
      </PressTarget>
      <Divider />
      <PressTarget onPress={() => navigation.navigate('Saint', { date })} style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText variant="detail">Saint of the day</AppText>
          <AppText variant="title">{saintName}</AppText>
        </View>
        <Chevron />
      </PressTarget>
    </Card>
  );
};

export const FeatureTiles = (): ReactElement => {
  const navigation = useAppNavigation();
  const { role, parish } = useMembership();
  const hasFourTiles = parish.modules.campaigns && parish.modules.points && role === 'admin';
  // Tiles have equal widths: up to three on one row, or four on two rows.
  const tileSize = {
    flexBasis: hasFourTiles ? '40%' : '25%',
    minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale,
  } as const;

  const renderTile = (
    screenName: 'Ministries' | 'Campaigns' | 'Milestones' | 'Admin',
    icon: IconName,
    label: string,
  ): ReactElement => (
    <Card onPress={() => navigation.navigate(screenName)} style={[styles.tile, tileSize]}>
      <Icon name={icon} size={26} />
      <AppText variant="detail" color="text" isCentered>
        {label}
      </AppText>
    </Card>
  );

  return (
    <View style={styles.tiles}>
      {renderTile('Ministries', 'people-outline', 'Ministries')}
      {parish.modules.campaigns && renderTile('Campaigns', 'heart-outline', 'Campaigns')}
      {parish.modules.points && renderTile('Milestones', 'flame-outline', 'Points of Light')}
      {role === 'admin' && renderTile('Admin', 'settings-outline', 'Parish admin')}
    </View>
  );
};

const styles = StyleSheet.create({
  gospel: { gap: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
});

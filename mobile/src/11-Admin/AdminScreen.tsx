import { type ModuleName, PARISH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { reloadUser } from '../store/session-thunks';
import { useMembership, useStoreDispatch } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { SectionTitle } from '../widgets/AppText';
import { ScrollContent } from '../widgets/resource-views';
import { ActionRow, SwitchRow } from '../widgets/rows';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';

const MODULE_OPTIONS: { name: ModuleName; label: string; detail: string }[] = [
  { name: 'serve', label: 'Serve', detail: 'Slots, rosters and their reminders' },
  { name: 'checkin', label: 'Check-in', detail: 'QR codes for slots; needs Serve' },
  { name: 'liturgy', label: 'Pray', detail: 'Daily readings and saint' },
  { name: 'calendar', label: 'Calendar', detail: 'Celebrations, meetings and activities' },
  { name: 'campaigns', label: 'Campaigns', detail: 'Works and appeals' },
  { name: 'points', label: 'Points of Light', detail: 'Personal milestones' },
];

export const AdminScreen = ({ navigation }: StackScreenProps<'Admin'>): ReactElement => {
  const dispatch = useStoreDispatch();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const { id, name, city, modules } = useMembership().parish;

  const saveModule = async (moduleName: ModuleName, isEnabled: boolean): Promise<void> => {
    await sendWrite(PARISH_ROUTES.updateParish, {
      params: { id },
      body: { modules: { [moduleName]: isEnabled } },
    });
    await dispatch(reloadUser());
  };

  const confirmDisabling = (moduleName: ModuleName, label: string): void =>
    showSheet({
      title: `Turn off ${label}?`,
      message:
        'It will be hidden from everyone in the parish. Nothing is deleted, and you can turn it on again.',
      buttons: [{ label: 'Turn off', onPress: () => saveModule(moduleName, false) }],
    });

  return (
    <Screen title="Parish admin">
      <ScrollContent>
        <View>
          <ActionRow
            icon="business-outline"
            label="Parish profile"
            detail={joinDetails(name, city)}
            onPress={() => navigation.navigate('ParishForm')}
          />
          <ActionRow
            icon="home-outline"
            label="Communities"
            detail="Churches and chapels"
            onPress={() => navigation.navigate('Communities')}
          />
          <ActionRow
            icon="people-outline"
            label="Ministries and coordinators"
            onPress={() => navigation.navigate('Ministries')}
          />
          <ActionRow
            icon="person-outline"
            label="Members"
            detail="Administrators and password links"
            onPress={() => navigation.navigate('ParishMembers')}
          />
          {modules.calendar && (
            <ActionRow
              icon="calendar-outline"
              label="Events"
              onPress={() => navigation.navigate('ParishEvents')}
            />
          )}
          {modules.campaigns && (
            <ActionRow
              icon="heart-outline"
              label="Campaigns"
              onPress={() => navigation.navigate('Campaigns')}
            />
          )}
          <ActionRow
            icon="megaphone-outline"
            label="Post a parish notice"
            onPress={() => navigation.navigate('NoticeForm', { parishId: id })}
          />
        </View>
        <View>
          <SectionTitle>Modules</SectionTitle>
          {MODULE_OPTIONS.map(({ name: moduleName, label, detail }) => (
            <SwitchRow
              key={moduleName}
              label={label}
              detail={detail}
              value={modules[moduleName]}
              onChange={(isEnabled) =>
                isEnabled ? saveModule(moduleName, true) : confirmDisabling(moduleName, label)
              }
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
};

import { MINISTRY_ROUTES, type ParishMember } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { Button } from '../widgets/Button';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { ParishMemberList } from './ParishMemberList';

export const CoordinatorPickerScreen = ({
  navigation,
  route,
}: StackScreenProps<'CoordinatorPicker'>): ReactElement => {
  const { id, parishId, name, coordinatorIds } = route.params.ministry;
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();

  const confirmAppointment = ({ userId, displayName, email }: ParishMember): void =>
    showSheet({
      title: `Appoint ${displayName}?`,
      subtitle: email,
      message: `They will manage the slots and members of ${name}, and see the members’ contact details.`,
      buttons: [
        {
          label: 'Appoint coordinator',
          onPress: () =>
            sendWrite(MINISTRY_ROUTES.appointCoordinator, { params: { id, userId } }).then(() =>
              navigation.goBack(),
            ),
        },
      ],
    });

  return (
    <Screen title="Coordinator">
      <ParishMemberList
        parishId={parishId}
        renderAction={(member) => (
          <Button
            variant="link"
            label="Appoint"
            objectName={member.displayName}
            isDisabled={coordinatorIds.includes(member.userId)}
            onPress={() => confirmAppointment(member)}
          />
        )}
      />
    </Screen>
  );
};

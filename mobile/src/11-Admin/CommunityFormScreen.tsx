import { type Community, PARISH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import { FormScreen } from '../widgets/form/FormScreen';
import { useShowSheet } from '../widgets/sheet-context';
import { useFormMembership } from './use-form-membership';

const COMMUNITY_FIELDS: FieldDescriptor<{ name: string; address: string }>[] = [
  { name: 'name', label: 'Name', type: 'text', hint: 'For example, St. Anne Chapel.' },
  { name: 'address', label: 'Address (optional)', type: 'text' },
];

export const CommunityFormScreen = ({ route }: StackScreenProps<'CommunityForm'>): ReactElement => {
  const { community } = route.params;
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();
  const { parishId } = useFormMembership();

  const confirmDeletion = ({ id, name }: Community, closeForm: () => void): void =>
    showSheet({
      title: `Delete ${name}?`,
      message: 'Its slots, events and ministries are kept, but will no longer show this place.',
      buttons: [
        {
          label: 'Delete community',
          onPress: () => sendWrite(PARISH_ROUTES.deleteCommunity, { params: { id } }).then(() => closeForm()),
        },
      ],
    });

  return (
    <FormScreen
      title={community ? 'Edit community' : 'New community'}
      fields={COMMUNITY_FIELDS}
      defaultValues={{ name: community?.name ?? '', address: community?.address ?? '' }}
      schema={PARISH_ROUTES.createCommunity.body}
      submitLabel="Save"
      onSubmit={async (body, { idempotencyKey, closeForm }) => {
        if (community) await sendWrite(PARISH_ROUTES.updateCommunity, { params: { id: community.id }, body });
        else
          await sendWrite(
            PARISH_ROUTES.createCommunity,
            { params: { id: parishId }, body },
            { idempotencyKey },
          );
        closeForm();
      }}
      secondaryAction={
        community && {
          label: 'Delete community',
          onPress: (closeForm) => confirmDeletion(community, closeForm),
        }
      }
    />
  );
};

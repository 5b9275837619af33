import { MINISTRY_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { pickChangedFields } from '../utilities/pick-changed-fields';
import { FormScreen } from '../widgets/form/FormScreen';
import { createCommunityField } from '../widgets/form/schedule-fields';
import { useFormMembership } from './use-form-membership';

export const MinistryFormScreen = ({ navigation, route }: StackScreenProps<'MinistryForm'>): ReactElement => {
  const { ministry } = route.params;
  const sendWrite = useSendWrite();
  const { parish } = useFormMembership(ministry?.parishId);
  const { name = '', description = '', communityId = null, autoApprove = true } = ministry ?? {};

  return (
    <FormScreen
      title={ministry ? 'Edit ministry' : 'New ministry'}
      fields={[
        { name: 'name', label: 'Name', type: 'text', hint: 'For example, Lectors.' },
        { name: 'description', label: 'Description (optional)', type: 'multiline' },
        createCommunityField(parish.communities),
        {
          name: 'autoApprove',
          label: 'Automatic approval',
          type: 'switch',
          hint: 'A member who takes a slot is confirmed at once.',
        },
      ]}
      defaultValues={{ name, description, communityId, autoApprove }}
      schema={MINISTRY_ROUTES.createMinistry.body}
      submitLabel="Save"
      onSubmit={async (body, { idempotencyKey, closeForm }) => {
        const { id } = await (ministry
          ? sendWrite(MINISTRY_ROUTES.updateMinistry, {
              params: { id: ministry.id },
              body: pickChangedFields(body, ministry),
            })
          : sendWrite(
              MINISTRY_ROUTES.createMinistry,
              { params: { id: parish.id }, body },
              { idempotencyKey },
            ));
        closeForm(() => navigation.popTo('MinistryDetail', { ministryId: id }));
      }}
    />
  );
};

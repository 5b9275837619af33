import { ACCOUNT_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { storeUser } from '../store/account-slice';
import { useCurrentUser, useStoreDispatch } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import { FormScreen } from '../widgets/form/FormScreen';

export const ProfileFormScreen = (): ReactElement => {
  const dispatch = useStoreDispatch();
  const sendWrite = useSendWrite();
  const { displayName, phone } = useCurrentUser();

  return (
    <FormScreen
      title="Edit profile"
      fields={[
        { name: 'displayName', label: 'Your name', type: 'name' },
        {
          name: 'phone',
          label: 'Phone (optional)',
          type: 'phone',
          hint: 'Only the coordinators of your ministries, and of campaigns that you offer to help, see it.',
        },
      ]}
      defaultValues={{ displayName, phone: phone ?? '' }}
      schema={ACCOUNT_ROUTES.updateAccount.body}
      submitLabel="Save"
      onSubmit={async (body, { closeForm }) => {
        dispatch(storeUser(await sendWrite(ACCOUNT_ROUTES.updateAccount, { body })));
        closeForm();
      }}
    />
  );
};

import { AUTH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import { FormScreen } from '../widgets/form/FormScreen';
import { showToast } from '../widgets/toasts';

export const PasswordFormScreen = (): ReactElement => {
  const sendWrite = useSendWrite();

  return (
    <FormScreen
      title="Password"
      introduction="Your other devices will be signed out."
      fields={[
        { name: 'currentPassword', label: 'Current password', type: 'password' },
        { name: 'newPassword', label: 'New password', type: 'newPassword', hint: 'At least 8 characters.' },
      ]}
      defaultValues={{ currentPassword: '', newPassword: '' }}
      schema={AUTH_ROUTES.changePassword.body}
      submitLabel="Change password"
      onSubmit={async (body, { closeForm }) => {
        await sendWrite(AUTH_ROUTES.changePassword, { body });
        closeForm();
        showToast('Password changed');
      }}
    />
  );
};

import { AUTH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { signIn } from '../store/session-thunks';
import { useStoreDispatch } from '../store/store-hooks';
import { FormScreen } from '../widgets/form/FormScreen';
import { SIGN_UP_FIELDS } from './auth-fields';

export const SignUpScreen = (): ReactElement => {
  const dispatch = useStoreDispatch();

  return (
    <FormScreen
      title="Welcome"
      introduction="Create your account, then find your parish."
      fields={SIGN_UP_FIELDS}
      defaultValues={{ displayName: '', email: '', password: '' }}
      schema={AUTH_ROUTES.signUp.body}
      submitLabel="Create account"
      onSubmit={(body) => dispatch(signIn(AUTH_ROUTES.signUp, body))}
    />
  );
};

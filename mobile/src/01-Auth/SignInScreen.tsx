import { AUTH_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { signIn } from '../store/session-thunks';
import { useStoreDispatch } from '../store/store-hooks';
import type { StackScreenProps } from '../types/routes';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { DescriptorForm } from '../widgets/form/DescriptorForm';
import { Logo } from '../widgets/Logo';
import { ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { useShowSheet } from '../widgets/sheet-context';
import { SIGN_IN_FIELDS } from './auth-fields';

export const SignInScreen = ({ navigation }: StackScreenProps<'SignIn'>): ReactElement => {
  const dispatch = useStoreDispatch();
  const showSheet = useShowSheet();

  const explainPasswordReset = (): void =>
    showSheet({
      title: 'Forgot your password?',
      message: 'Ask the parish office. They can give you a link to choose a new one.',
    });

  return (
    <Screen header={null}>
      <ScrollContent>
        <View style={styles.content}>
          <View style={styles.brand}>
            <Logo width={100} />
            <AppText role="heading" variant="brand">
              Lucerna
            </AppText>
            <AppText variant="scripture" color="accent" isCentered>
              Pray and serve with your parish
            </AppText>
          </View>
          <DescriptorForm
            fields={SIGN_IN_FIELDS}
            defaultValues={{ email: '', password: '' }}
            schema={AUTH_ROUTES.logIn.body}
            submitLabel="Sign in"
            confirmsDiscard={false}
            onSubmit={(body) => dispatch(signIn(AUTH_ROUTES.logIn, body))}
          />
          <Button variant="outline" label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <View>
            <Button variant="link" label="Forgot password?" onPress={explainPasswordReset} />
            <Button
              variant="link"
              label="Use the sign-in page"
              onPress={() => navigation.navigate('HostedSignIn')}
            />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingHorizontal: 14, paddingTop: 24 },
  brand: { alignItems: 'center', marginBottom: 30 },
});

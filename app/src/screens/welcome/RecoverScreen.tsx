import type { ReactNode } from 'react';
import { ForgottenPassword } from '../account/ForgottenPassword';
import type { ScreenProps } from '../routes';

export function RecoverScreen({ navigation, route }: ScreenProps<'Recover'>): ReactNode {
  return <ForgottenPassword typedEmail={route.params?.email} onBack={() => navigation.goBack()} />;
}

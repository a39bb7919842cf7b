import { useState, type ComponentProps, type ReactNode } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../core/account/passwordRules';
import { IconButton, TextButton } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

export const PASSWORD_ADVICE = `At least ${MIN_PASSWORD_LENGTH} characters. Three unrelated words work well.`;

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { label?: string };

export function EmailField(props: Props): ReactNode {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          label={shown ? 'Hide characters' : 'Show characters'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactNode {
  return (
    <PasswordField
      label="New password"
      autoComplete="new-password"
      hint={PASSWORD_ADVICE}
      {...props}
    />
  );
}

export function ForgotPasswordButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <TextButton
      small
      label="Forgot password?"
      onPress={onPress}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

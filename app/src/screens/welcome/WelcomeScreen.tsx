import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FoundDiary } from '../../core/account/SpareKeys';
import { Button, TextButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import type { Complaints } from '../account/complaints';
import {
  EmailField,
  ForgotPasswordButton,
  PASSWORD_ADVICE,
  PasswordField,
} from '../account/fields';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';
import { HelpLink } from '../HelpLink';
import { useRoutes } from '../routes';
import { CodeSheet } from './CodeSheet';
import { DiaryChoice } from './DiaryChoice';
import { Greeting } from './Greeting';
import { PrivacyStatement } from './PrivacyStatement';
import { ServerChoice } from './ServerChoice';
import { UnreadableDiary } from './UnreadableDiary';

const complaints: Complaints = {
  unreachable: { form: "Can't reach sign-in, try again" },
  'wrong-credentials': { password: 'That email and password do not match an account.' },
  // Each of these opens a sheet instead.
  'bad-address': {},
  'mailed-code-required': {},
  'invitation-required': {},
};

export const WelcomeScreen = observer(function WelcomeScreen() {
  const { account, waysBack } = useCore();
  const navigation = useRoutes();
  const [email, setEmail] = useState(account.standing === 'refused' ? account.signedIn!.email : '');
  const [password, setPassword] = useState('');
  const [diaries, setDiaries] = useState<FoundDiary[] | null>(null);
  const passwordField = useRef<TextInput>(null);
  const { busy, failure, complaint, run, changing, dismiss } = useRequest(complaints);

  const ways = {
    signUp: () => account.signUp(email, password),
    signIn: () => account.signIn(email, password),
    async openHere() {
      const found = await waysBack.findDiaries(email, password);
      if (found.length > 1) setDiaries(found);
      else await waysBack.visit(found[0]);
    },
  };
  const likely = account.holdsDiaries ? 'signIn' : 'signUp';
  const [tried, setTried] = useState<keyof typeof ways>(likely);
  const attempt = (way: typeof tried) =>
    run(() => {
      setTried(way);
      return ways[way]();
    });
  const button = (way: typeof likely, label: string) => (
    <Button
      label={label}
      kind={way === likely ? 'primary' : 'secondary'}
      busy={busy && way === tried}
      onPress={() => attempt(way)}
      style={{ flexGrow: 1, minWidth: '46%' }}
    />
  );

  if (account.diary.unreadable && account.standing !== 'refused') return <UnreadableDiary />;
  return (
    <Screen
      title="Video Diary"
      action={<HelpLink />}
      footer={
        <>
          <Problem>{complaint.form}</Problem>
          <Row wrap>
            {button('signIn', 'Sign in')}
            {button('signUp', 'Create account')}
          </Row>
        </>
      }
    >
      <Greeting />
      <EmailField
        value={email}
        error={complaint.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={changing(setEmail)}
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <Column gap={0}>
        <PasswordField
          ref={passwordField}
          value={password}
          error={complaint.password ?? complaint.newPassword}
          hint={likely === 'signUp' ? PASSWORD_ADVICE : undefined}
          enterKeyHint="go"
          onChangeText={changing(setPassword)}
          onSubmitEditing={() => attempt(tried)}
        />
        <Row wrap spread style={{ rowGap: 0 }}>
          <ForgotPasswordButton onPress={() => navigation.navigate('Recover', { email })} />
          <ServerChoice needed={failure === 'bad-address'} onClose={dismiss} />
        </Row>
        {account.holdsDiaries && (
          <TextButton
            small
            icon="phone-portrait-outline"
            label="Open the diary on this phone"
            disabled={busy}
            onPress={() => attempt('openHere')}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
        <PrivacyStatement />
      </Column>

      {(failure === 'mailed-code-required' || failure === 'invitation-required') && (
        <CodeSheet
          mailed={failure === 'mailed-code-required'}
          email={email}
          password={password}
          onClose={dismiss}
        />
      )}
      {diaries && <DiaryChoice diaries={diaries} onClose={() => setDiaries(null)} />}
    </Screen>
  );
});

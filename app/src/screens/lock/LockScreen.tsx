import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { Button } from '../../ui/Button';
import { useOutOfSight } from '../../ui/Layer';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { ForgotPasswordButton } from '../account/fields';
import { ForgottenPassword } from '../account/ForgottenPassword';
import { useCore } from '../context';
import { HelpLink } from '../HelpLink';
import { Sunrise } from '../welcome/Sunrise';
import { usePasswordUnlock } from './usePasswordUnlock';

export const LockScreen = observer(function LockScreen() {
  const { lock } = useCore();
  const [forgotten, setForgotten] = useState(false);
  const { field, button } = usePasswordUnlock('Unlock');
  const isKeyboardVisible = useIsKeyboardVisible();

  // Only once: the prompt itself takes the app out of sight, so asking on every return would never end.
  const inSight = !useOutOfSight();
  const asked = useRef(false);
  useEffect(() => {
    if (!inSight || asked.current) return;
    asked.current = true;
    void lock.unlock();
  }, [inSight, lock]);

  if (forgotten) return <ForgottenPassword onBack={() => setForgotten(false)} />;
  return (
    <Screen
      title="Locked"
      action={<HelpLink />}
      footer={
        lock.needsPassword ? (
          button
        ) : (
          <Button icon="finger-print" label="Unlock" onPress={() => void lock.unlock()} />
        )
      }
    >
      <Column gap={24} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        {!isKeyboardVisible && (
          <Sunrise style={{ width: 200, height: 200, borderRadius: radius.round }} />
        )}
        <Text variant="heading" centered>
          Here when you are ready
        </Text>
      </Column>
      {lock.needsPassword && (
        <Column gap={0}>
          {field}
          <ForgotPasswordButton onPress={() => setForgotten(true)} />
        </Column>
      )}
    </Screen>
  );
});

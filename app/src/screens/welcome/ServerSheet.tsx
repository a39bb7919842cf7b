import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { serverName } from '../account/serverName';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account, ports } = useCore();
  const { defaultAddress } = ports.backend;
  const [typed, setTyped] = useState(account.address ?? '');
  const { busy, complaint, run, typing } = useRequest();
  const choose = (address: string) => run(() => account.setAddress(address).then(onClose));

  return (
    <Sheet
      title="Your server"
      onClose={onClose}
      footer={
        <>
          <Button label="Use this server" busy={busy} onPress={() => choose(typed)} />
          {defaultAddress !== null && defaultAddress !== typed && (
            <TextButton
              label={`Go back to ${serverName(defaultAddress)}`}
              onPress={() => choose(defaultAddress)}
            />
          )}
        </>
      }
    >
      <Text tone="muted">
        This is where your encrypted backup is kept. If your clinic or family runs its own, enter
        the address they gave you.
      </Text>
      <TextField
        label="Server address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        limit={200}
        value={typed}
        error={complaint.form}
        onChangeText={typing(setTyped)}
        onSubmitEditing={() => choose(typed)}
      />
    </Sheet>
  );
}

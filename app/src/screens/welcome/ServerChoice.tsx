import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { serverName } from '../account/serverName';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';

interface Props {
  /** Opens the sheet unasked, for a build that names no server. */
  needed: boolean;
  onClose: () => void;
}

export const ServerChoice = observer(function ServerChoice({ needed, onClose }: Props) {
  const { account, ports } = useCore();
  const [open, setOpen] = useState(false);
  const chosen = account.address !== ports.backend.defaultAddress && account.address;
  return (
    <>
      <TextButton
        small
        tone="muted"
        label={chosen ? `Server: ${serverName(chosen)}` : 'Change server'}
        onPress={() => setOpen(true)}
      />
      {(open || needed) && (
        <ServerSheet
          onClose={() => {
            setOpen(false);
            onClose();
          }}
        />
      )}
    </>
  );
});

function ServerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account, ports } = useCore();
  const { defaultAddress } = ports.backend;
  const [typed, setTyped] = useState(account.address ?? '');
  const { busy, complaint, run, changing } = useRequest();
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
        onChangeText={changing(setTyped)}
        onSubmitEditing={() => choose(typed)}
      />
    </Sheet>
  );
}

import { observer } from 'mobx-react-lite';
import { SwitchRow } from '../../ui/List';
import { useCore } from '../context';

export const LockRow = observer(function LockRow() {
  const { lock, notices } = useCore();

  async function change(on: boolean) {
    const outcome = await lock.setEnabled(on).catch(() => 'failed');
    if (outcome === 'failed') notices.problem('The app lock could not be changed. Try again.');
    if (outcome === 'unavailable') {
      notices.problem('The app lock needs a passcode. Set one in your phone’s settings first.');
    }
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      detail="Face, fingerprint or passcode on opening, and after 2 minutes away"
      value={lock.enabled}
      onChange={(on) => void change(on)}
    />
  );
});

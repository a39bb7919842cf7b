import { useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ComponentProps } from 'react';
import type { Extract } from '../../core/appointment/bounds';
import { Preparation } from '../../core/appointment/Preparation';
import { needsConsent } from '../../core/appointment/Presentation';
import { problemWords } from '../../core/backup/problems';
import { counted } from '../../core/diary/text';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { ProgressBar } from '../../ui/ProgressBar';
import { useAccountState, useSession } from '../context';
import { getUnavailableLabel } from '../entry/uploadWords';
import { useAttempt } from '../useAttempt';

interface Props {
  extracts: readonly Extract[];
  opensOnSummary?: boolean;
  label?: string;
}

/** Starts Presentation, once a private clip has been agreed to and remote ones have arrived. */
export const StartButton = observer(function StartButton({
  extracts,
  opensOnSummary = false,
  label = 'Present',
}: Props) {
  const session = useSession();
  const accountState = useAccountState();
  const { name, params } = useRoute();
  const attempt = useAttempt();
  const [preparation] = useState(() => new Preparation(session));
  const [asking, setAsking] = useState(false);
  const clips = extracts.map(({ clip }) => clip);
  useEffect(() => () => preparation.cancel(), [preparation]);

  const close = (): void => {
    setAsking(false);
    preparation.cancel();
  };
  const start = (): void => {
    close();
    attempt(() => session.presentation.start(extracts, opensOnSummary, { name, params }));
  };
  const prepare = (): void => void preparation.run(clips).then((ready) => ready && start());

  const question = (): Omit<ComponentProps<typeof Confirm>, 'onConfirm' | 'onCancel'> | null => {
    const { fraction, problem } = preparation;
    const missing = preparation.missing(clips).length;
    if (fraction !== null) {
      return {
        title: 'Getting ready',
        message: 'Downloading from your backup, so that nothing stops while you present.',
        confirmLabel: 'Downloading',
        busy: true,
        children: <ProgressBar label="Download progress" fraction={fraction} />,
      };
    }
    if (problem) {
      return {
        title: `${counted(missing, 'clip is', 'clips are')} not on this phone`,
        message:
          problem === 'network' || accountState !== 'connected'
            ? `${getUnavailableLabel(accountState)}.`
            : problemWords[problem],
        confirmLabel: 'Try again',
        children: (opensOnSummary || missing < clips.length) && (
          <Button kind="secondary" label="Present the rest" onPress={start} />
        ),
      };
    }
    if (!asking) return null;
    return {
      title: 'Present this private clip?',
      message: 'You marked it private. Whoever is with you will see and hear it.',
      confirmLabel: 'Present it',
    };
  };
  const dialog = question();

  return (
    <>
      <Button
        icon="easel-outline"
        label={label}
        onPress={needsConsent(extracts, opensOnSummary) ? () => setAsking(true) : prepare}
      />
      {dialog && <Confirm {...dialog} onConfirm={prepare} onCancel={close} />}
    </>
  );
});

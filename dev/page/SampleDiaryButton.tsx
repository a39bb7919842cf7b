import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Core } from '../../app/src/core/Core';
import { addEntries } from '../sample/addEntries';
import { sampleDiary } from '../sample/sampleDiary';

const HINTS = {
  signedOut: 'Open a diary first.',
  ready: 'Four months of clips and check-ins.',
  adding: 'Making the clips…',
  added: `Added ${sampleDiary.length} entries.`,
  failed: 'That did not work. The console says why.',
};

export const SampleDiaryButton = observer(function SampleDiaryButton({ core }: { core: Core }) {
  const [states, setStates] = useState<Record<string, keyof typeof HINTS>>({});
  const { session } = core;
  const state = session ? (states[session.id] ?? 'ready') : 'signedOut';

  async function add() {
    if (!session) return;
    setStates({ [session.id]: 'adding' });
    try {
      await addEntries(session, sampleDiary);
      setStates({ [session.id]: 'added' });
    } catch (error) {
      console.error(error);
      setStates({ [session.id]: 'failed' });
    }
  }

  return (
    <>
      <button
        className="primary"
        disabled={state !== 'ready' && state !== 'failed'}
        onClick={() => void add()}
      >
        Add a sample diary
      </button>
      <p aria-live="polite">{HINTS[state]}</p>
    </>
  );
});

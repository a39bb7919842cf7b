import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { UnlockRequest } from '../browser/Simulator';

const show = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** The system's own biometrics prompt, above everything that the app draws. */
export function UnlockPrompt({ reason, answer }: UnlockRequest): ReactNode {
  return (
    <dialog
      ref={show}
      className="simulator unlock"
      aria-label="Biometrics"
      onCancel={() => answer('refused')}
    >
      <div>
        <Ionicons
          name="finger-print"
          size={56}
          style={{ color: 'var(--accent)', textAlign: 'center' }}
          aria-hidden
        />
        <h2>{reason}</h2>
        <p>A phone would ask for a face or a fingerprint.</p>
        <button className="primary" onClick={() => answer('passed')}>
          Approve
        </button>
        <button onClick={() => answer('refused')}>Cancel</button>
      </div>
    </dialog>
  );
}

import { useRef, useState } from 'react';
import { codeOf, type AccountErrorCode } from '../../core/ports/AuthService';
import { unexpected, usualComplaints, type Complaint, type Complaints } from './complaints';

interface Request {
  busy: boolean;
  /** Why the last try failed, and the words for it. */
  failure: AccountErrorCode | null;
  complaint: Complaint;
  /** Does nothing while another is under way. */
  run: (task: () => Promise<unknown>) => void;
  dismiss: () => void;
  /** Wraps a field's setter, so that a change also clears the complaint. */
  changing: <T>(set: (value: T) => void) => (value: T) => void;
}

/** The state of a form that asks something of the account. `ownWords` replace the usual ones. */
export function useRequest(ownWords?: Complaints): Request {
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ error: unknown } | null>(null);
  const underWay = useRef(false);
  const failure = codeOf(failed?.error);
  const words = failure && { ...usualComplaints, ...ownWords }[failure];

  return {
    busy,
    failure,
    complaint: failed ? (words ?? unexpected) : {},
    run(task) {
      if (underWay.current) return;
      setBusy((underWay.current = true));
      setFailed(null);
      task()
        .catch((error: unknown) => setFailed({ error }))
        .finally(() => setBusy((underWay.current = false)));
    },
    dismiss: () => setFailed(null),
    changing: (set) => (value) => {
      setFailed(null);
      set(value);
    },
  };
}

import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../Refusal';

const LONGEST_QUEUE = 200;

/** Argon2id, two at a time: more would take all the threads that file I/O shares with it. */
export class ProofHasher {
  private readonly limit = pLimit(2);

  hash(proof: string): Promise<string> {
    return this.inTurn(() => hash(proof));
  }

  /** Takes as long when there is nothing to match, so that timing shows no account. */
  matches(proof: string, stored: string | undefined): Promise<boolean> {
    return this.inTurn(() => (stored ? verify(stored, proof) : hash(proof).then(() => false)));
  }

  private async inTurn<T>(work: () => Promise<T>) {
    if (this.limit.pendingCount > LONGEST_QUEUE) throw new Refusal('unavailable');
    return this.limit(work);
  }
}

import { makeObservable, observableRef, runInAction } from 'mobx';
import type { ZodType } from 'zod';
import type { Keychain } from '../ports/Keychain';
import { parseStored } from './parseStored';

/** One keychain entry, as JSON, with an observable copy of what is known to be stored. */
export class KeychainValue<T> {
  value: T | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keychain: Keychain,
    private readonly key: string,
    private readonly schema: ZodType<T>,
  ) {
    makeObservable(this, { value: observableRef });
  }

  /** Rejects when the keychain cannot be read, which never means that the value is absent. */
  async load(): Promise<void> {
    const text = await this.keychain.get(this.key);
    runInAction(() => (this.value = parseStored(text ?? 'null', this.schema)));
  }

  /** Writes land in the order that they were asked for, so a late one cannot undo a sign-out. */
  set(value: T | null): Promise<void> {
    const write = this.lastWrite.then(async () => {
      // Overwritten before it is removed, because iOS does not report a removal that failed.
      await this.keychain.set(this.key, JSON.stringify(value));
      runInAction(() => (this.value = value));
      if (value === null) await this.keychain.remove(this.key);
    });
    this.lastWrite = write.catch(() => {});
    return write;
  }
}

import { isOwnPath } from '@diary/protocol';
import type { Caller } from '../accounts/Caller';
import { Refusal } from '../Refusal';

/** A path that is known to be the caller's. Nothing compiles that reads or writes any other. */
export type OwnPath = string & { readonly checked: unique symbol };

export function ownPath({ userId }: Caller, path: string): OwnPath {
  if (!isOwnPath(userId, path)) throw new Refusal('forbidden');
  return path as OwnPath;
}

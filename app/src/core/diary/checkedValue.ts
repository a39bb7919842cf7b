import CRC32 from 'crc-32';
import type { KeyValueStore } from '../ports/Stores';

// The store's cipher is not authenticated, so damage can turn a value into other, valid JSON, which
// a sync would then spread. A checksum in front catches that, and costs less than validating.

export interface Checked<T> {
  value: T;
  checksum: number;
  length: number;
}

/** Null when the value is missing or damaged. */
export function readChecked<T>(store: KeyValueStore, key: string): Checked<T> | null {
  const text = store.get(key) ?? '';
  const gap = text.indexOf(' ');
  const json = text.slice(gap + 1);
  const checksum = CRC32.str(json);
  if (text.slice(0, gap + 1) !== `${checksum} `) return null;
  return { value: JSON.parse(json) as T, checksum, length: json.length };
}

export function writeChecked<T>(store: KeyValueStore, key: string, value: T): Checked<T> {
  const json = JSON.stringify(value);
  const checksum = CRC32.str(json);
  store.set(key, `${checksum} ${json}`);
  return { value, checksum, length: json.length };
}

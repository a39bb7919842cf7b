/** Small secrets. Keys match `[\w.-]+`, values stay under 2 KB, and a rejection never means "absent". */
export interface Keychain {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

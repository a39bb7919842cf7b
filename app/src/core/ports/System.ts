/** Ways out to other apps. */
export interface Links {
  /** A `tel:`, `sms:` or `https:` address. Rejects when nothing can open it. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface DeviceInfo {
  /** The model, such as "Pixel 8". Never the name that its owner gave it. */
  readonly model: string;
  /** BCP 47, such as "en-GB". */
  readonly locale: string;
  /** ISO 3166-1, such as "GB". */
  readonly region: string | null;
  /** Null leaves it to the locale. */
  readonly uses24HourClock: boolean | null;
}

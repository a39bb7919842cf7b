/** A value that the system changes. */
export interface Signal<T> {
  current(): T;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (value: T) => void): () => void;
}

export type Connection = 'wifi' | 'mobile' | 'none';

/** `inactive` is iOS only: the app switcher, Control Centre, Face ID. */
export type Presence = 'active' | 'inactive' | 'background';

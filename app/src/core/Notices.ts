import { action, makeObservable, observableRef } from 'mobx';

export interface Notice {
  tone: 'info' | 'problem';
  text: string;
}

/** Brief messages, which the screens show as toasts. They never quote the diary. */
export class Notices {
  latest: Notice | null = null;

  constructor() {
    makeObservable(this, { latest: observableRef, info: action, problem: action });
  }

  info(text: string): void {
    this.latest = { tone: 'info', text };
  }

  problem(text: string): void {
    this.latest = { tone: 'problem', text };
  }
}

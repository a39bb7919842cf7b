import type { SessionContext } from '../SessionContext';

export class Reminder {
  constructor(readonly context: SessionContext) {}
}

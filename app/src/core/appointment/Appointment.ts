import type { SessionContext } from '../SessionContext';

export class Appointment {
  constructor(readonly context: SessionContext) {}
}

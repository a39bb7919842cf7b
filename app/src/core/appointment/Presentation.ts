import type { SessionContext } from '../SessionContext';

export class Presentation {
  active = false;
  constructor(readonly context: SessionContext) {}
}

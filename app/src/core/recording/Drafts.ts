import type { SessionContext } from '../SessionContext';

export class Drafts {
  constructor(readonly context: SessionContext) {}
}

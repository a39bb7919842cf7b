import type { SessionContext } from '../SessionContext';

export class CrisisPlan {
  constructor(readonly context: SessionContext) {}
}

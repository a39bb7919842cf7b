import { momentAt } from '../../core/diary/days';
import { counted } from '../../core/diary/text';
import type { SessionContext } from '../../core/SessionContext';
import type { Formats } from '../../ui/formats';

export function backupSummary({ backup, ports }: SessionContext, formats: Formats): string {
  const { syncedAt, waitingCount } = backup;
  const last =
    syncedAt === null
      ? 'Not backed up yet'
      : `Last backed up ${formats.moment(momentAt(syncedAt, ports.clock))}`;
  return waitingCount > 0 ? `${last}. ${counted(waitingCount, 'clip')} still to upload` : last;
}

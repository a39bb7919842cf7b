import { useState, type ReactNode } from 'react';
import { Exporter } from '../../core/transfer/export/Exporter';
import { ListRow } from '../../ui/List';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { JobStatus } from './JobStatus';

export function TransferRows(): ReactNode {
  const { lock } = useCore();
  const session = useSession();
  const navigation = useRoutes();
  const [exporter] = useState(() => new Exporter(session, lock));

  return (
    <>
      <ListRow
        icon="archive-outline"
        title="Export everything"
        detail="Your videos and your diary, as a ZIP"
        onPress={() => navigation.navigate('Export')}
      />
      <JobStatus job={exporter.job}>
        <ListRow
          icon="document-text-outline"
          title="Export metadata"
          detail="All but the videos, as a file anyone can read"
          onPress={() => void exporter.exportMetadata()}
        />
      </JobStatus>
      <ListRow
        icon="download-outline"
        title="Import"
        detail="From Daylio, a spreadsheet or an export"
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}

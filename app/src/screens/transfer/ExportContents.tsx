import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { isClip } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import { INCOMPLETE_RESTORE_WARNING, type Exporter } from '../../core/transfer/export/Exporter';
import { Card } from '../../ui/Card';
import { List, ListRow } from '../../ui/List';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { DateRangeSheet } from '../dates/DateRangeSheet';

/** What the ZIP will hold, and what it cannot. */
export const ExportContents = observer(function ExportContents({
  exporter,
}: {
  exporter: Exporter;
}) {
  const { backup, clipFiles, device, drafts } = useSession();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const { entries, range, job } = exporter;
  const clips = entries.filter(isClip);
  const remote = clips.filter((clip) => !clipFiles.hasVideo(clip)).length;
  const fetching = device.connection === 'mobile' ? 'over mobile data' : 'first';
  const cautions = [
    !backup.restored && INCOMPLETE_RESTORE_WARNING,
    remote > 0 &&
      (backup.reachable
        ? `${counted(remote, 'video')} will be fetched from your backup ${fetching}.`
        : `Your backup cannot be reached, so ${counted(remote, 'video')} will be left out.`),
    drafts.all.length > 0 &&
      `It leaves out ${counted(drafts.all.length, 'recording')} that you have not saved yet.`,
    'An export is not encrypted. Anyone who has the file can read and watch all of it, private entries too.',
  ].filter(Boolean);

  return (
    <>
      <Text tone="muted">Ordinary files, yours to keep, that open without this app.</Text>
      <List>
        <ListRow
          icon="calendar-outline"
          title="Dates"
          detail={formats.range(range ?? { from: null, to: null })}
          onPress={job.label === null ? () => setChoosing(true) : undefined}
        />
      </List>
      <List title="In the ZIP">
        <ListRow
          icon="videocam-outline"
          title={counted(clips.length, 'video')}
          detail="Each named by its date"
        />
        <ListRow
          icon="reader-outline"
          title={counted(entries.length, 'entry', 'entries')}
          detail="As a page to browse, a spreadsheet and JSON"
        />
        <ListRow
          icon="heart-outline"
          title="Your plan and people"
          detail="With your appointment notes"
        />
      </List>
      <Card soft>
        {cautions.map((caution, index) => (
          <Text key={index} variant="small">
            {caution}
          </Text>
        ))}
      </Card>
      {choosing && (
        <DateRangeSheet
          value={range}
          onChange={(selectedRange) => exporter.setRange(selectedRange)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});

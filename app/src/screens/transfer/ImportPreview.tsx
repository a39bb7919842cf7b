import type { ReactNode } from 'react';
import { moods, moodWords } from '../../core/diary/mood';
import { counted } from '../../core/diary/text';
import type { Importer, OpenFile } from '../../core/transfer/import/Importer';
import type { Proposal } from '../../core/transfer/import/Proposal';
import type { Incoming } from '../../core/transfer/import/Reading';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { List, ListRow, SwitchRow } from '../../ui/List';
import { MoodFace } from '../../ui/MoodFace';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { JobStatus } from './JobStatus';
import { Reasons } from './Reasons';

interface Props {
  importer: Importer;
  file: OpenFile;
  proposal: Proposal;
}

export function ImportPreview({ importer, file, proposal }: Props): ReactNode {
  const formats = useFormats();
  const { entries, days, skipped } = proposal;
  const action = actionWords(proposal);
  const facts = [...factsOf(proposal), ...file.reading.remarks];

  return (
    <Screen
      title="Preview"
      onBack={() => importer.closePreview()}
      footer={
        <JobStatus job={importer.job}>
          {action ? (
            <Button label={action} onPress={() => void importer.import()} />
          ) : (
            <Button kind="secondary" label="Back to Import" onPress={() => importer.close()} />
          )}
        </JobStatus>
      }
    >
      <Text tone="muted">{`${file.reading.kind} · ${file.name}`}</Text>
      <Card title={counted(entries.length, 'entry', 'entries')} gap={4}>
        {entries.length === 0 ? (
          <Text tone="muted">Correct the rows below, then choose the file again.</Text>
        ) : (
          <>
            <Text tone="muted">
              {`${formats.range({ from: days.at(0) ?? null, to: days.at(-1) ?? null })}, on ${counted(days.length, 'day')}`}
            </Text>
            {skipped.length > 0 && (
              <Text variant="small" tone="urgent">
                {`${counted(skipped.length, 'row is', 'rows are')} left out. See why below.`}
              </Text>
            )}
            <MoodCounts entries={entries} />
          </>
        )}
      </Card>
      {facts.length > 0 && (
        <Card soft>
          {facts.map((fact) => (
            <Text key={fact} variant="small">
              {fact}
            </Text>
          ))}
        </Card>
      )}
      <Choices importer={importer} file={file} />
      <Reasons
        title={`${counted(skipped.length, 'row')} will be left out`}
        items={skipped}
        wordsFor={({ where, reason }) => ({ title: where, detail: reason })}
      />
    </Screen>
  );
}

/** Null when importing would change nothing. */
function actionWords({ fresh, mended, addsToPlan }: Proposal): string | null {
  if (fresh.length > 0) return `Import ${counted(fresh.length, 'entry', 'entries')}`;
  if (mended.length > 0) return `Import ${counted(mended.length, 'video')}`;
  return addsToPlan ? 'Import the plan and notes' : null;
}

function factsOf({ fresh, twins, mended, addsToPlan }: Proposal): string[] {
  const videos = fresh.filter(({ video }) => video).length;
  return [
    twins.size > 0 &&
      `${counted(twins.size, 'entry is', 'entries are')} in your diary already, and will not be added again.`,
    videos > 0 && `${counted(videos, 'new entry has', 'new entries have')} a video.`,
    mended.length > 0 && `It has ${counted(mended.length, 'video')} that your diary is missing.`,
    addsToPlan && 'Its plan, people and appointment notes are added to yours. Nothing is replaced.',
  ].filter((fact) => fact !== false);
}

function MoodCounts({ entries }: { entries: Incoming[] }): ReactNode {
  const counts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const { mood } of entries) if (mood) counts[mood]++;
  return (
    <Row gap={0} style={{ marginTop: 12, marginHorizontal: -8, alignItems: 'flex-start' }}>
      {moods.map((mood) => (
        <Column key={mood} accessible grow gap={2} style={{ alignItems: 'center' }}>
          <MoodFace mood={mood} size={44} />
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {counts[mood].toLocaleString('en')}
          </Text>
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.6}>
            {moodWords[mood]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function Choices({ importer, file: { reading, answers } }: Omit<Props, 'proposal'>): ReactNode {
  const { otherColumns, moodNames, dateOrder, scale } = reading.questions;
  const settled = [
    dateOrder && `dates with the ${answers.dateOrder?.replace('-', ' ')}`,
    scale && `moods from ${answers.scale?.worst} (worst) to ${answers.scale?.best} (best)`,
    moodNames.length > 0 && `your levels for ${counted(moodNames.length, 'mood name')}`,
  ].filter(Boolean);
  if (settled.length + otherColumns.length === 0) return null;

  return (
    <List>
      {settled.length > 0 && (
        <ListRow
          title="Change how it is read"
          detail={`Using ${settled.join(', ')}`}
          onPress={() => importer.answer({})}
        />
      )}
      {otherColumns.length > 0 && (
        <SwitchRow
          title="Keep other columns in the notes"
          detail={otherColumns.join(', ')}
          value={answers.keepsOtherColumns}
          onChange={(keepsOtherColumns) => void importer.showPreview({ keepsOtherColumns })}
        />
      )}
    </List>
  );
}

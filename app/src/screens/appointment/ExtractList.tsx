import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { runningTime, type Extract } from '../../core/appointment/bounds';
import { Preparation } from '../../core/appointment/Preparation';
import { problemWords } from '../../core/backup/problems';
import { counted } from '../../core/diary/text';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDuration } from '../../ui/formats';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useFormats, useSession } from '../context';
import { getEntryTitle } from '../entry/getEntryTitle';
import { Thumbnail } from '../entry/Thumbnail';
import { useRoutes } from '../routes';
import { MovableRow } from './MovableRow';
import { partWords } from './partWords';

export const ExtractList = observer(function ExtractList() {
  const { extracts, playlist } = useSession().appointment;
  const navigation = useRoutes();

  return (
    <Card title="Clips to play">
      <Text variant="small" tone="muted">
        {extracts.length > 0
          ? `${counted(playlist.length, 'clip')} · running time ${formatDuration(runningTime(playlist))}`
          : 'Open a clip and switch on “For my next appointment”. You can choose just the part that matters.'}
      </Text>
      {extracts.map((extract, index) => (
        <ExtractRow key={extract.clip.id} extract={extract} index={index} />
      ))}
      {playlist.length > 0 ? (
        <Whereabouts />
      ) : (
        <TextButton
          label="Find a clip in my diary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Card>
  );
});

const ExtractRow = observer(function ExtractRow({
  extract,
  index,
}: {
  extract: Extract;
  index: number;
}) {
  const { appointment } = useSession();
  const navigation = useRoutes();
  const isCompact = useIsCompactLayout();
  const { clip } = extract;
  const date = useFormats().day(clip.day);
  const title = getEntryTitle(clip);
  const part = clip.private ? 'Left out while it is private' : partWords(extract);

  return (
    <MovableRow
      label={`${title}, ${date}, ${part}`}
      onPress={() => navigation.navigate('Extract', { clipId: clip.id })}
      name={title}
      index={index}
      count={appointment.extracts.length}
      onMove={(by) => appointment.moveClip(clip, by)}
    >
      <Row gap={12}>
        {!isCompact && <Thumbnail clip={clip} width={56} />}
        <Column grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {date}
          </Text>
          <Text variant="caption" tone="accent">
            {part}
          </Text>
        </Column>
      </Row>
    </MovableRow>
  );
});

/** Whether it would all play with no signal, and the way to make it so. */
const Whereabouts = observer(function Whereabouts() {
  const session = useSession();
  const [preparation] = useState(() => new Preparation(session));
  const clips = session.appointment.playlist.map(({ clip }) => clip);
  const missing = preparation.missing(clips).length;
  const { fraction, problem } = preparation;

  return (
    <>
      <Row style={{ marginTop: 4 }}>
        <Icon name={missing > 0 ? 'cloud-outline' : 'checkmark-circle'} size={20} tone="accent" />
        <Text variant="small" aria-live="polite">
          {missing > 0
            ? `${counted(missing, 'clip is', 'clips are')} not on this phone yet`
            : 'Everything is on this phone'}
        </Text>
      </Row>
      <Problem>{missing > 0 && problem && problemWords[problem]}</Problem>
      {fraction !== null ? (
        <ProgressBar label="Download progress" fraction={fraction} />
      ) : (
        missing > 0 && (
          <Button
            kind="secondary"
            icon="download-outline"
            label="Download to play offline"
            onPress={() => void preparation.run(clips)}
          />
        )
      )}
    </>
  );
});

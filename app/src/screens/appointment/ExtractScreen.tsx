import { observer } from 'mobx-react-lite';
import { Fragment, useState, type ReactNode } from 'react';
import {
  boundsOf,
  runningTime,
  withEndAt,
  type Bounds,
  type Extract,
} from '../../core/appointment/bounds';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatDuration } from '../../ui/formats';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSession } from '../context';
import { ClipPicture } from '../player/ClipPicture';
import { PlayerFrame } from '../player/PlayerFrame';
import { Playhead } from '../player/Playhead';
import { TimeSlider } from '../player/TimeSlider';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';

const ends = [
  { end: 'startSec', name: 'Start' },
  { end: 'endSec', name: 'End' },
] as const;

export const ExtractScreen = observer(function ExtractScreen({
  route,
  navigation,
}: ScreenProps<'Extract'>) {
  const { appointment } = useSession();
  const attempt = useAttempt();
  const extract = appointment.extractOf({ id: route.params.clipId });
  const back = (): void => navigation.goBack();
  const remove = extract && (
    <TextButton
      label="Remove"
      spoken="Remove from my next appointment"
      onPress={() => attempt(() => appointment.removeClip(extract.clip)) && back()}
    />
  );
  return (
    <Screen
      title="Part to play"
      onBack={back}
      action={remove}
      footer={<Button label="Done" onPress={back} />}
    >
      {extract ? (
        <Trimmer extract={extract} />
      ) : (
        <EmptyState icon="calendar-outline" title="This clip is no longer on your list" />
      )}
    </Screen>
  );
});

/** Each change is saved as it is made, so no way out can leave more showing than the user chose. */
function Trimmer({ extract }: { extract: Extract }): ReactNode {
  const { appointment } = useSession();
  const attempt = useAttempt();
  const { clip } = extract;
  const bounds = boundsOf(extract);
  const [playhead] = useState(() => new Playhead(clip.durationSec, bounds));

  const trim = (part: Bounds): void => {
    if (attempt(() => appointment.trimClip(clip, part))) playhead.setBounds(part);
  };

  return (
    <>
      <PlayerFrame playhead={playhead} share={0.36}>
        <ClipPicture clip={clip} playhead={playhead} />
      </PlayerFrame>
      <Card gap={0} style={{ paddingVertical: 4 }}>
        {ends.map(({ end, name }) => {
          const sec = bounds[end];
          const moveTo = (target: number): void => {
            const part = withEndAt(extract, end, target);
            trim(part);
            playhead.seekTo(part[end]);
          };
          return (
            <Fragment key={end}>
              <Row wrap spread>
                <Text variant="strong">{`${name}s at ${formatDuration(sec)}`}</Text>
                <TextButton
                  small
                  label={`${name} here`}
                  onPress={() => moveTo(playhead.positionSec)}
                />
              </Row>
              <Row gap={0} style={{ marginHorizontal: -12 }}>
                <IconButton
                  label={`${name} a second earlier`}
                  icon="remove-circle-outline"
                  tone="accent"
                  onPress={() => moveTo(sec - 1)}
                />
                <TimeSlider
                  label={name}
                  sec={sec}
                  lengthSec={clip.durationSec}
                  stepSec={1}
                  onChange={moveTo}
                />
                <IconButton
                  label={`${name} a second later`}
                  icon="add-circle-outline"
                  tone="accent"
                  onPress={() => moveTo(sec + 1)}
                />
              </Row>
            </Fragment>
          );
        })}
      </Card>
      <Text variant="small" tone="muted" centered>
        {extract.bounds
          ? `Only this ${formatDuration(runningTime([extract]))} will play at your appointment. The clip itself stays whole.`
          : 'The whole clip will play. Move its start or its end to show only the part that matters.'}
      </Text>
      {extract.bounds && (
        <TextButton
          label="Use the whole clip"
          onPress={() => trim(boundsOf({ clip, bounds: null }))}
        />
      )}
    </>
  );
}

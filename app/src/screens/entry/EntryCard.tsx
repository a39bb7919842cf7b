import { observer } from 'mobx-react-lite';
import { moodWords } from '../../core/diary/mood';
import { isClip, type Entry } from '../../core/diary/records';
import { oneLine } from '../../core/diary/text';
import { exerciseById } from '../../core/exercises/catalogue';
import { Card } from '../../ui/Card';
import { formatDuration } from '../../ui/formats';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/MoodFace';
import { TagPill } from '../../ui/TagPill';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useFormats, useSession } from '../context';
import { Thumbnail } from './Thumbnail';
import { uploadWords } from './uploadWords';

const TAGS_SHOWN = 4;

interface Props {
  entry: Entry;
  onPress: (entry: Entry) => void;
  /** Given while the user is choosing entries, which makes the card a checkbox. */
  chosen?: boolean;
  disabled?: boolean;
  /** For a list whose headings do not give it. */
  showsYear?: boolean;
}

/** An entry in a list. A private one shows its date and mood, and nothing that was said. */
export const EntryCard = observer(function EntryCard({
  entry,
  onPress,
  chosen,
  disabled,
  showsYear,
}: Props) {
  const session = useSession();
  const theme = useTheme();
  const date = useFormats().moment(entry, showsYear ? 'shortWithYear' : 'withWeekday');

  const clip = isClip(entry) ? entry : null;
  const exercise = entry.private ? undefined : exerciseById(entry.exerciseId)?.title;
  const title = entry.private
    ? clip
      ? 'Private clip'
      : 'Private check-in'
    : entry.title || exercise || (clip ? 'Free recording' : 'Check-in');
  const note = entry.private || clip ? '' : oneLine(entry.note.slice(0, 160));
  const tags = entry.private ? [] : session.diary.tags.of(entry);

  const upload = clip && uploadWords(clip, session);
  const outOfReach =
    clip?.remote === 'stored' && !session.backup.reachable && !session.clipFiles.hasVideo(clip);
  const status = outOfReach ? 'Available when online' : upload?.title;
  const spoken = [
    title,
    date,
    clip && formatDuration(clip.durationSec),
    `mood ${entry.mood}, ${moodWords[entry.mood]}`,
    exercise !== title && exercise,
    note,
    ...tags.map(({ name }) => name),
    status,
  ];

  return (
    <Tap
      label={spoken.filter(Boolean).join(', ')}
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress(entry)}
    >
      <Card
        gap={12}
        style={[
          { flexDirection: 'row', alignItems: 'center', padding: 10 },
          chosen && { borderColor: theme.accent },
        ]}
      >
        {clip && <Thumbnail clip={clip} />}
        <Column grow gap={2} style={!clip && { paddingLeft: 6, paddingVertical: 2 }}>
          <Row gap={6}>
            <Text variant="caption" tone="muted">
              {date}
            </Text>
            {upload && (
              <Icon name={upload.icon} size={14} tone={upload.urgent ? 'urgent' : 'muted'} />
            )}
          </Row>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {exercise && exercise !== title ? (
            <Text variant="caption" tone="accent">
              {exercise}
            </Text>
          ) : null}
          {note ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
          {tags.length > 0 && (
            <Row wrap gap={4} style={{ marginTop: 2 }}>
              {tags.slice(0, TAGS_SHOWN).map(({ id, name, color }) => (
                <TagPill key={id} name={name} color={color} />
              ))}
              {tags.length > TAGS_SHOWN && (
                <TagPill name={`+${tags.length - TAGS_SHOWN}`} color="slate" />
              )}
            </Row>
          )}
          {upload && (outOfReach || entry.remote !== 'stored') && (
            <Text variant="caption" tone={upload.urgent ? 'urgent' : 'muted'}>
              {status}
            </Text>
          )}
        </Column>
        {chosen === undefined || disabled ? (
          <Column gap={2} style={{ minWidth: 56, maxWidth: 72, alignItems: 'center' }}>
            <MoodFace mood={entry.mood} />
            <Text
              variant="caption"
              tone="muted"
              centered
              maxFontSizeMultiplier={1.4}
              style={{ fontSize: 12 }}
            >
              {moodWords[entry.mood]}
            </Text>
          </Column>
        ) : (
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={32}
            tone={chosen ? 'accent' : 'muted'}
          />
        )}
      </Card>
    </Tap>
  );
});

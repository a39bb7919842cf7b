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
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useAccountState, useFormats, useSession } from '../context';
import { getEntryTitle } from './getEntryTitle';
import { Thumbnail } from './Thumbnail';
import { getUnavailableLabel, uploadWords } from './uploadWords';

const TAGS_SHOWN = 4;

interface Props {
  entry: Entry;
  onPress: (entry: Entry) => void;
  /** Defined only in selection mode, where the card is a checkbox. */
  selected?: boolean;
  disabled?: boolean;
  /** For a list whose headings do not give it. */
  showsYear?: boolean;
}

/** An entry in a list. A private one shows its date and mood, and nothing that was said. */
export const EntryCard = observer(function EntryCard({
  entry,
  onPress,
  selected,
  disabled,
  showsYear,
}: Props) {
  const session = useSession();
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  const accountState = useAccountState();
  const date = useFormats().moment(entry, showsYear ? 'shortWithYear' : 'withWeekday');

  const clip = isClip(entry) ? entry : null;
  const exercise = entry.private ? undefined : exerciseById(entry.exerciseId)?.title;
  const title = getEntryTitle(entry);
  const note = entry.private || clip ? '' : oneLine(entry.note.slice(0, 160));
  const tags = entry.private ? [] : session.diary.tags.of(entry);

  const upload = clip && uploadWords(clip, session, accountState);
  const outOfReach =
    clip?.remote === 'stored' && !session.backup.reachable && !session.clipFiles.hasVideo(clip);
  const status = outOfReach ? getUnavailableLabel(accountState) : upload?.title;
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

  const details = (
    <Column grow={!isCompact} gap={2} style={!clip && { paddingLeft: 6, paddingVertical: 2 }}>
      <Row gap={6}>
        <Text variant="caption" tone="muted">
          {date}
        </Text>
        {upload && <Icon name={upload.icon} size={14} tone={upload.urgent ? 'urgent' : 'muted'} />}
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
  );

  return (
    <Tap
      label={spoken.filter(Boolean).join(', ')}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress(entry)}
    >
      <Card style={[{ padding: 10 }, selected && { borderColor: theme.accent }]}>
        <Row spread gap={12}>
          {clip && <Thumbnail clip={clip} />}
          {!isCompact && details}
          {selected === undefined || disabled ? (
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
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={32}
              tone={selected ? 'accent' : 'muted'}
            />
          )}
        </Row>
        {isCompact && details}
      </Card>
    </Tap>
  );
});

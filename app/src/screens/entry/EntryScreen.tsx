import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { moodWords } from '../../core/diary/mood';
import { isClip, type Entry } from '../../core/diary/records';
import { categoryNames, exerciseById } from '../../core/exercises/catalogue';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/List';
import { MoodFace } from '../../ui/MoodFace';
import { Screen } from '../../ui/Screen';
import { TagPill } from '../../ui/TagPill';
import { Text } from '../../ui/Text';
import { AppointmentRows } from '../appointment/AppointmentRows';
import { useFormats, useSession } from '../context';
import { ClipPlayer } from '../player/ClipPlayer';
import { PresentButton } from '../presentation/PresentButton';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';
import { UploadRows } from './UploadRows';

/** Clip Detail, and the same for a check-in without the parts that need a video. */
export const EntryScreen = observer(function EntryScreen({
  route,
  navigation,
}: ScreenProps<'Entry'>) {
  const { diary, notices } = useSession();
  const attempt = useAttempt();
  const [deleting, setDeleting] = useState(false);
  const { id } = route.params;
  const entry = diary.entry(id);
  const back = (): void => navigation.goBack();

  if (!entry) {
    return (
      <Screen title="Entry" onBack={back}>
        <EmptyState icon="trash-outline" title="This entry has been deleted" />
      </Screen>
    );
  }

  const clip = isClip(entry) ? entry : null;
  const kind = clip ? 'Clip' : 'Check-in';
  const exercise = exerciseById(entry.exerciseId);
  const edit = (): void => navigation.navigate('EditEntry', { id });
  const remove = (): void => {
    setDeleting(false);
    if (!attempt(() => diary.delete([id]))) return;
    notices.info(`${kind} deleted`);
    back();
  };

  return (
    <Screen
      title={kind}
      onBack={back}
      action={<TextButton label="Edit" onPress={edit} />}
      footer={clip && <PresentButton clips={[clip]} />}
    >
      {clip && <ClipPlayer clip={clip} />}
      <Summary entry={entry} />
      {entry.note ? (
        <Card title="Note">
          <Text selectable>{entry.note}</Text>
        </Card>
      ) : null}
      {(clip || entry.private || !entry.note) && (
        <List>
          {exercise && (
            <ListRow
              icon="leaf-outline"
              title={exercise.title}
              detail={
                exercise.prompts[entry.promptIndex ?? -1] ??
                `${categoryNames[exercise.category]} exercise`
              }
              onPress={() => navigation.navigate('Exercise', { id: exercise.id })}
            />
          )}
          {clip && <UploadRows clip={clip} />}
          {entry.private && (
            <ListRow
              icon="lock-closed-outline"
              title="Private"
              detail="Covered in Diary, left out of playlists"
            />
          )}
          {!entry.note && (
            <ListRow
              icon="create-outline"
              title="Add a note"
              detail={clip ? 'What do you notice, watching it again?' : undefined}
              onPress={edit}
            />
          )}
          {clip && <AppointmentRows clip={clip} />}
        </List>
      )}
      <TextButton
        tone="urgent"
        icon="trash-outline"
        label="Delete"
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <Confirm
          urgent
          title={`Delete this ${kind.toLowerCase()}?`}
          message="It will be removed from this phone, your backup and your other phones. This cannot be undone."
          confirmLabel={`Delete ${kind.toLowerCase()}`}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
});

const Summary = observer(function Summary({ entry }: { entry: Entry }) {
  const tags = useSession().diary.tags.of(entry);
  const formats = useFormats();
  return (
    <Column gap={8}>
      {entry.title ? <Text variant="heading">{entry.title}</Text> : null}
      <Row gap={12}>
        <MoodFace mood={entry.mood} size={44} />
        <Column grow gap={0}>
          <Text variant="strong">{`${moodWords[entry.mood]}, ${entry.mood} of 5`}</Text>
          <Text variant="small" tone="muted">
            {formats.moment(entry, 'full')}
          </Text>
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row wrap gap={4}>
          {tags.map(({ id, name, color }) => (
            <TagPill key={id} name={name} color={color} />
          ))}
        </Row>
      )}
    </Column>
  );
});

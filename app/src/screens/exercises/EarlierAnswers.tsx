import { observer } from 'mobx-react-lite';
import { answersTo } from '../../core/exercises/answersTo';
import type { Exercise } from '../../core/exercises/catalogue';
import { Text } from '../../ui/Text';
import { useSession } from '../context';
import { EntryPreviewList } from '../entry/EntryPreviewList';

export const EarlierAnswers = observer(function EarlierAnswers({
  exercise,
}: {
  exercise: Exercise;
}) {
  const { diary } = useSession();
  const answers = answersTo(exercise.id, diary.months);

  return (
    <>
      <Text variant="heading" style={{ marginTop: 8 }}>
        Earlier answers
      </Text>
      {answers.length === 0 && (
        <Text variant="small" tone="muted">
          None yet. Each answer that you record will be here to look back on.
        </Text>
      )}
      <EntryPreviewList filterLabel={exercise.title} entries={answers} noun="answer" />
    </>
  );
});

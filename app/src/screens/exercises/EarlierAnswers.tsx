import { observer } from 'mobx-react-lite';
import { counted } from '../../core/diary/text';
import { answersTo } from '../../core/exercises/answersTo';
import type { Exercise } from '../../core/exercises/catalogue';
import { TextButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useSession } from '../context';
import { EntryCard } from '../entry/EntryCard';
import { useRoutes } from '../routes';

const SHOWN = 5;

/** The latest few. The Diary shows the rest, as it is made for long lists. */
export const EarlierAnswers = observer(function EarlierAnswers({
  exercise,
}: {
  exercise: Exercise;
}) {
  const { diary, browsing } = useSession();
  const navigation = useRoutes();
  const answers = answersTo(exercise.id, diary.months);

  const showAll = (): void => {
    browsing.show({
      only: { label: exercise.title, test: ({ exerciseId }) => exerciseId === exercise.id },
    });
    navigation.popTo('Tabs', { screen: 'Diary' });
  };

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
      {answers.slice(0, SHOWN).map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          showsYear
          onPress={({ id }) => navigation.navigate('Entry', { id })}
        />
      ))}
      {answers.length > SHOWN && (
        <TextButton label={`See all ${counted(answers.length, 'answer')}`} onPress={showAll} />
      )}
    </>
  );
});

import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { answersTo } from '../../core/exercises/answersTo';
import {
  categories,
  categoryNames,
  exercises,
  type Category,
  type Exercise,
} from '../../core/exercises/catalogue';
import { Chip, Chips } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useFormats, useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { useRoutes } from '../routes';
import { CategoryMark } from './CategoryMark';
import { sizeOf } from './sizeOf';

const subjects: Record<Category, string> = {
  wellbeing: 'Your days, your sleep and your thoughts',
  relationships: 'Other people, and time by yourself',
  diet: 'Mealtimes, appetite and energy',
  crisis: 'Getting ready, on a steadier day',
};

export function ExercisesScreen(): ReactNode {
  const [only, setOnly] = useState<Category | null>(null);
  return (
    <Screen title="Exercises" action={<HelpLink />}>
      <Column gap={4}>
        <Text variant="small" tone="muted">
          Questions to answer out loud. They are for your own reflection, and are not treatment.
        </Text>
        <Chips label="Show only">
          {categories.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              label={categoryNames[category]}
              selected={category === only}
              onPress={() => setOnly(category === only ? null : category)}
            />
          ))}
        </Chips>
      </Column>
      {(only ? [only] : categories).map((category) => (
        <Section key={category} category={category} />
      ))}
    </Screen>
  );
}

function Section({ category }: { category: Category }): ReactNode {
  return (
    <Column style={{ marginBottom: 12 }}>
      <Row gap={12}>
        <CategoryMark category={category} />
        <Column grow gap={0}>
          <Text variant="heading">{categoryNames[category]}</Text>
          <Text variant="small" tone="muted">
            {subjects[category]}
          </Text>
        </Column>
      </Row>
      <List>
        {exercises
          .filter((exercise) => exercise.category === category)
          .map((exercise, index) => (
            <ExerciseRow key={exercise.id} exercise={exercise} ruled={index > 0} />
          ))}
      </List>
    </Column>
  );
}

const ExerciseRow = observer(function ExerciseRow({
  exercise,
  ruled,
}: {
  exercise: Exercise;
  ruled: boolean;
}) {
  const { diary } = useSession();
  const navigation = useRoutes();
  const formats = useFormats();
  const theme = useTheme();
  const { id, title } = exercise;
  const [latest] = answersTo(id, diary.months);
  const answered = latest && `Last answered ${formats.day(latest.day, 'shortWithYear')}`;

  return (
    <Tap
      label={[title, sizeOf(exercise), answered].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Exercise', { id })}
      style={ruled && { borderTopWidth: 1, borderColor: theme.line }}
    >
      <Row style={{ paddingVertical: 12 }}>
        <Column grow gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {sizeOf(exercise)}
          </Text>
          {answered ? (
            <Text variant="caption" tone="accent">
              {answered}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Tap>
  );
});

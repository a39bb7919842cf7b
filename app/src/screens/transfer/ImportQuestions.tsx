import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Mood } from '../../core/diary/mood';
import { counted } from '../../core/diary/text';
import type { Importer, OpenFile } from '../../core/transfer/import/Importer';
import {
  isAnswered,
  scaleOf,
  type Answers,
  type Questions,
} from '../../core/transfer/import/Reading';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { ChoiceRow } from '../../ui/List';
import { MoodPicker } from '../../ui/MoodPicker';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useFormats } from '../context';
import { JobStatus } from './JobStatus';

/** A scale can start below zero, and iOS's numeric keypad has no minus. */
const signedKeypad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  importer: Importer;
  file: OpenFile;
}

export function ImportQuestions({ importer, file: { reading, answers } }: Props): ReactNode {
  const { dateOrder, scale, moodNames } = reading.questions;
  const asking = { answers, onAnswer: (changes: Partial<Answers>) => importer.answer(changes) };

  return (
    <Screen
      title="About your file"
      onBack={() => importer.close()}
      footer={
        <JobStatus job={importer.job}>
          <Button
            label="See the preview"
            disabled={!isAnswered(reading.questions, answers)}
            onPress={() => void importer.showPreview()}
          />
        </JobStatus>
      }
    >
      <Text tone="muted">Only you know what these mean. Answer each one to see the preview.</Text>
      {dateOrder && <DateQuestion question={dateOrder} {...asking} />}
      {scale && <ScaleQuestion question={scale} {...asking} />}
      {moodNames.map((question) => (
        <MoodQuestion key={question.name} question={question} {...asking} />
      ))}
    </Screen>
  );
}

interface Asking<Question> {
  question: NonNullable<Question>;
  answers: Answers;
  onAnswer: (changes: Partial<Answers>) => void;
}

function DateQuestion({ question, answers, onAnswer }: Asking<Questions['dateOrder']>): ReactNode {
  const formats = useFormats();
  const title = `Which day is ${question.written}?`;
  return (
    <Card title={title} gap={0}>
      <Column role="radiogroup" aria-label={title} gap={0}>
        {question.options.map(({ order, day }) => (
          <ChoiceRow
            key={order}
            role="radio"
            title={formats.day(day, 'full')}
            checked={order === answers.dateOrder}
            onPress={() => onAnswer({ dateOrder: order })}
          />
        ))}
      </Column>
    </Card>
  );
}

function ScaleQuestion({ question, answers, onAnswer }: Asking<Questions['scale']>): ReactNode {
  const [typed, setTyped] = useState({
    worst: String(answers.scale?.worst ?? ''),
    best: String(answers.scale?.best ?? ''),
  });
  // Validate on blur, because "1" is a prefix of "10".
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = !isEditing && typed.worst !== '' && typed.best !== '' && !answers.scale;
  const field = (end: keyof typeof typed): ReactNode => (
    <TextField
      label={`The number for the ${end} mood`}
      keyboardType={signedKeypad}
      value={typed[end]}
      error={end === 'best' && isInvalid ? 'Enter two different numbers, such as 1 and 10.' : null}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      onChangeText={(text) => {
        const next = { ...typed, [end]: text };
        setTyped(next);
        onAnswer({ scale: scaleOf(next.worst, next.best) });
      }}
    />
  );
  return (
    <Card title="What scale did you use?" gap={12}>
      <Text variant="small" tone="muted">
        {`The moods in this file run from ${question.least} to ${question.greatest}. Each becomes the nearest of the diary’s five moods. Where that changes a number, the entry’s note keeps yours.`}
      </Text>
      {field('worst')}
      {field('best')}
    </Card>
  );
}

function MoodQuestion({
  question: { name, rows },
  answers,
  onAnswer,
}: Asking<Questions['moodNames'][number]>): ReactNode {
  const answer = answers.moods.get(name) ?? null;
  const choose = (level: Mood | 'leave-out'): void =>
    onAnswer({ moods: new Map(answers.moods).set(name, level) });
  return (
    <Card role="group" aria-label={name} title={`How does “${name}” feel?`}>
      <MoodPicker value={answer === 'leave-out' ? null : answer} onChange={choose} />
      <Row wrap spread>
        <Text variant="small" tone="muted">
          {`In ${counted(rows, 'row')}`}
        </Text>
        <Chip
          role="checkbox"
          label="Leave out"
          spoken={`Leave out ${name}`}
          selected={answer === 'leave-out'}
          onPress={() => choose('leave-out')}
        />
      </Row>
    </Card>
  );
}

import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { categoryNames, exerciseById } from '../../core/exercises/catalogue';
import { MESSAGE_EXERCISE_ID } from '../../core/exercises/crisis';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { List, SwitchRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { fonts } from '../../ui/theme';
import { useSession } from '../context';
import { EmergencyLine } from '../help/EmergencyLine';
import { MessageRow } from '../help/MessageRow';
import { PlanCards } from '../help/PlanCards';
import { HelpLink } from '../HelpLink';
import type { ScreenProps } from '../routes';
import { CategoryMark } from './CategoryMark';
import { EarlierAnswers } from './EarlierAnswers';
import { sizeOf } from './sizeOf';

export const ExerciseScreen = observer(function ExerciseScreen({
  route,
  navigation,
}: ScreenProps<'Exercise'>) {
  const { message } = useSession().crisisPlan;
  // An answer replaces a message that is already waiting only if the user says so.
  const [keepsAnswer, setKeepsAnswer] = useState(!message);
  const exercise = exerciseById(route.params.id);
  if (!exercise) return null;

  const { id, title, category, prompts } = exercise;
  const leadsToMessage = id === MESSAGE_EXERCISE_ID;
  const record = (promptIndex?: number): void =>
    navigation.popTo('Tabs', {
      screen: 'Record',
      params: { exerciseId: id, promptIndex, asMessage: leadsToMessage && keepsAnswer },
    });

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={<Button icon="videocam" label="Record answer" onPress={record} />}
    >
      <Row gap={12}>
        <CategoryMark category={category} />
        <Column grow gap={0}>
          <Text variant="strong">{categoryNames[category]}</Text>
          <Text variant="small" tone="muted">
            {sizeOf(exercise)}
          </Text>
        </Column>
      </Row>
      {category === 'crisis' && (
        <Card soft gap={0} style={{ alignItems: 'flex-start', paddingBottom: 4 }}>
          <EmergencyLine />
          <HelpLink />
        </Card>
      )}
      {prompts.map((prompt, index) => (
        <Card key={prompt} gap={0} style={{ paddingBottom: 4 }}>
          <Text style={{ fontFamily: fonts.heading, fontSize: 18, lineHeight: 25 }}>{prompt}</Text>
          <Row wrap spread style={{ rowGap: 0 }}>
            <Text variant="caption" tone="muted">{`${index + 1} of ${prompts.length}`}</Text>
            <TextButton
              small
              icon="videocam-outline"
              label="Answer just this"
              spoken={`Answer just this: ${prompt}`}
              onPress={() => record(index)}
            />
          </Row>
        </Card>
      ))}
      <Text variant="caption" tone="muted" centered>
        This is for your own reflection, and is not treatment. Skip any prompt, and stop whenever
        you like.
      </Text>
      {leadsToMessage && (
        <List>
          <SwitchRow
            icon="help-buoy-outline"
            title="Keep my answer on Help now"
            detail={
              message ? 'In place of the message that is there' : 'It will wait there for you'
            }
            value={keepsAnswer}
            onChange={setKeepsAnswer}
          />
          <MessageRow onPress={() => navigation.navigate('Message')} />
        </List>
      )}
      {category === 'crisis' && <PlanCards onEdit={() => navigation.navigate('CrisisPlan')} />}
      <EarlierAnswers exercise={exercise} />
    </Screen>
  );
});

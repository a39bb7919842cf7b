import equal from 'fast-deep-equal';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { isComplete, type Contact } from '../../core/care/plan';
import { limits } from '../../core/diary/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List, SwitchRow } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSession } from '../context';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';
import { useUnsaved } from '../useUnsaved';
import { ContactFields } from './ContactFields';
import { MessageRow } from './MessageRow';

export const CrisisPlanScreen = observer(function CrisisPlanScreen({
  navigation,
}: ScreenProps<'CrisisPlan'>) {
  const { crisisPlan, diary, notices } = useSession();
  const attempt = useAttempt();
  const [shown, setShown] = useState(crisisPlan.current);
  const [plan, setPlan] = useState(shown);
  const [showsFaults, setShowsFaults] = useState(false);
  const changed = !equal(plan, shown);
  const { question, close } = useUnsaved(changed);

  const { contacts } = plan;
  const setContacts = (next: Contact[]): void => setPlan({ ...plan, contacts: next });
  const saveThen = (leave: () => void): void => {
    setShowsFaults(!isComplete(plan));
    if (!isComplete(plan) || !attempt(() => crisisPlan.save(shown, plan))) return;
    if (changed) notices.info('Saved to Help now');
    setShown(crisisPlan.current);
    setPlan(crisisPlan.current);
    leave();
  };
  // Recording a message closes this screen, so what was typed is stored on the way there.
  const openMessage = (): void => saveThen(() => navigation.navigate('Message'));

  return (
    <Screen
      title="My plan and people"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Problem>
            {showsFaults && !isComplete(plan) && 'Each person needs a name and a number.'}
          </Problem>
          <Button label="Save" onPress={() => saveThen(close)} />
        </>
      }
    >
      <Text variant="heading">My plan</Text>
      {shown.noteIds.length > 1 && (
        <Card soft>
          <Text variant="small">
            Your plan was changed in more than one place, so every version is here. Keep the parts
            that you want.
          </Text>
        </Card>
      )}
      <TextField
        label="My plan"
        placeholder="What are your first signs? What has helped? Where do you feel safer?"
        value={plan.text}
        limit={limits.crisisNotes}
        multiline
        style={{ minHeight: 168 }}
        onChangeText={(text) => setPlan({ ...plan, text })}
      />
      <Text variant="heading" style={{ marginTop: 8 }}>
        My people
      </Text>
      <Text variant="small" tone="muted" style={{ marginTop: -8 }}>
        {`Up to ${limits.crisisContacts} people or services to call or text.`}
      </Text>
      {contacts.map((contact, index) => (
        <ContactFields
          key={contact.id}
          contact={contact}
          position={index + 1}
          showsFaults={showsFaults}
          onChange={(edited) => setContacts(contacts.toSpliced(index, 1, edited))}
          onRemove={() => setContacts(contacts.toSpliced(index, 1))}
        />
      ))}
      {contacts.length < limits.crisisContacts && (
        <Button
          kind="secondary"
          icon="person-add-outline"
          label="Add a person"
          onPress={() => setContacts([...contacts, crisisPlan.blankContact()])}
        />
      )}
      <List title="On Help now">
        <MessageRow onPress={openMessage} />
        <SwitchRow
          icon="lock-open-outline"
          title="Show while locked"
          detail="Anyone holding your phone could see your plan, people and message. Never after you sign out."
          value={diary.preferences.helpWhileLocked}
          onChange={(helpWhileLocked) => attempt(() => diary.setPreferences({ helpWhileLocked }))}
        />
      </List>
      {question}
    </Screen>
  );
});

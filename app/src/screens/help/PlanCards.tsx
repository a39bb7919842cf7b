import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Contact } from '../../core/care/plan';
import { IconButton, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useSession } from '../context';
import { useReachOut } from './useReachOut';

interface Props {
  /** Without it nothing leads away from the cards, and an empty one is left out. */
  onEdit?: () => void;
}

export const PlanCards = observer(function PlanCards({ onEdit }: Props) {
  const { text, contacts } = useSession().crisisPlan.current;
  return (
    <>
      <PlanCard
        title="My plan"
        invitation="A few words of your own, for when it is hard to think."
        onEdit={onEdit}
      >
        {text !== '' && <Text>{text}</Text>}
      </PlanCard>
      <PlanCard
        title="My people"
        invitation="Anyone you would like to have one tap away."
        onEdit={onEdit}
      >
        {contacts.length > 0 &&
          contacts.map((contact) => <Person key={contact.id} contact={contact} />)}
      </PlanCard>
    </>
  );
});

interface CardProps extends Props {
  title: string;
  /** Shown while it is empty. */
  invitation: string;
  children: ReactNode;
}

function PlanCard({ title, invitation, onEdit, children }: CardProps): ReactNode {
  if (!children && !onEdit) return null;
  const verb = children ? 'Edit' : 'Add';
  return (
    <Card>
      <Row spread>
        <Text variant="heading">{title}</Text>
        {onEdit && (
          <TextButton
            small
            label={verb}
            spoken={`${verb} ${title.toLowerCase()}`}
            onPress={onEdit}
            style={{ marginVertical: -12, marginRight: -8 }}
          />
        )}
      </Row>
      {children || (
        <Text variant="small" tone="muted">
          {invitation}
        </Text>
      )}
    </Card>
  );
}

function Person({ contact: { label, phoneText } }: { contact: Contact }): ReactNode {
  const { call, text, problem } = useReachOut();
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Row wrap={isCompact} gap={4} style={{ marginRight: -8 }}>
        <Column
          grow
          gap={0}
          style={[{ alignItems: 'flex-start' }, isCompact && { flexBasis: '100%' }]}
        >
          <Text variant="strong">{label}</Text>
          <Text variant="caption" tone="muted">
            {phoneText}
          </Text>
        </Column>
        <IconButton
          label={`Text ${label}`}
          icon="chatbubble-outline"
          tone="accent"
          onPress={() => text(phoneText)}
        />
        <IconButton
          label={`Call ${label}`}
          icon="call-outline"
          tone="accent"
          onPress={() => call(phoneText)}
        />
      </Row>
      <Problem>{problem}</Problem>
    </>
  );
}

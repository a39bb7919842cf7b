import type { ReactNode } from 'react';
import { numberIn } from '../../core/care/numberIn';
import { contactLimits, faultsOf, isBlank, type Contact } from '../../core/care/plan';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';

interface Props {
  contact: Contact;
  position: number;
  showsFaults: boolean;
  onChange: (contact: Contact) => void;
  onRemove: () => void;
}

export function ContactFields({
  contact,
  position,
  showsFaults,
  onChange,
  onRemove,
}: Props): ReactNode {
  const faults = showsFaults ? faultsOf(contact) : {};
  const number = numberIn(contact.phoneText);
  const dialsAsTyped = number === contact.phoneText.replace(/[\s()-]/g, '');

  return (
    <Card role="group" aria-label={`Person ${position}`} style={{ paddingBottom: 4 }}>
      <TextField
        label="Name"
        value={contact.label}
        limit={contactLimits.label}
        error={faults.label}
        autoFocus={isBlank(contact)}
        autoCapitalize="words"
        onChangeText={(label) => onChange({ ...contact, label })}
      />
      <TextField
        label="Phone number"
        value={contact.phoneText}
        limit={contactLimits.phoneText}
        error={faults.phoneText}
        hint={number === '' || dialsAsTyped ? undefined : `Calls and texts will go to ${number}.`}
        inputMode="tel"
        onChangeText={(phoneText) => onChange({ ...contact, phoneText })}
      />
      <TextButton
        small
        tone="muted"
        label="Remove"
        spoken={`Remove ${contact.label || `person ${position}`}`}
        onPress={onRemove}
        style={{ alignSelf: 'flex-end', marginTop: -4 }}
      />
    </Card>
  );
}

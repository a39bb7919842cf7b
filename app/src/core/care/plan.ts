import type { RecordOf } from '../diary/records';
import { numberIn } from './numberIn';

export type Contact = RecordOf<'crisisContacts'>;

/** The user's words and people for a hard night. */
export interface Plan {
  readonly text: string;
  /** The notes that make up the text. There are several when phones wrote them apart. */
  readonly noteIds: readonly string[];
  readonly contacts: readonly Contact[];
}

export const contactLimits = { label: 60, phoneText: 60 };

/** A row that was added and never filled in. Saving leaves it out. */
export const isBlank = ({ label, phoneText }: Contact): boolean =>
  (label + phoneText).trim() === '';

/** What to say beside each field that keeps a contact from being saved. */
export function faultsOf(contact: Contact): { label?: string; phoneText?: string } {
  if (isBlank(contact)) return {};
  return {
    ...(contact.label.trim() === '' && { label: 'Add a name for this number.' }),
    ...(numberIn(contact.phoneText) === '' && { phoneText: 'Add a number, in digits.' }),
  };
}

export const isComplete = ({ contacts }: Plan): boolean =>
  contacts.every((contact) => Object.keys(faultsOf(contact)).length === 0);

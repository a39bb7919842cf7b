import { action, computed, makeObservable } from 'mobx';
import type { Clip } from '../diary/records';
import { compareText, oneLine } from '../diary/text';
import type { SessionContext } from '../SessionContext';
import { keepOnPhone } from './keepOnPhone';
import { isBlank, type Contact, type Plan } from './plan';

const oldestFirst = <T extends { createdAt: string }>(records: T[]): T[] =>
  records.sort((a, b) => compareText(a.createdAt, b.createdAt));

/** What the user has made ready for a hard night: their plan, their people and a message. */
export class CrisisPlan {
  constructor(private readonly context: SessionContext) {
    makeObservable(this, { current: computed, save: action });
    keepOnPhone(() => this.message, context);
  }

  get current(): Plan {
    const { crisisNotes, crisisContacts } = this.context.diary.replica.tables;
    const notes = oldestFirst(crisisNotes.all);
    return {
      text: [...new Set(notes.map(({ text }) => text))].join('\n\n'),
      noteIds: notes.map(({ id }) => id),
      contacts: oldestFirst(crisisContacts.all),
    };
  }

  get message(): Clip | undefined {
    const { diary } = this.context;
    const { messageClipId } = diary.preferences;
    return messageClipId === null ? undefined : diary.clip(messageClipId);
  }

  blankContact(): Contact {
    const { replica } = this.context.diary;
    return { id: replica.newId(), label: '', phoneText: '', createdAt: replica.now() };
  }

  /** Stores only what differs from what the editor had `shown`, so another phone's changes stand. */
  save(shown: Plan, edited: Plan): void {
    this.saveText(shown, edited.text.trim());
    this.saveContacts(
      shown.contacts,
      edited.contacts.filter((contact) => !isBlank(contact)),
    );
  }

  /** The new text is stored before the old is deleted, so a kill between the two loses nothing. */
  private saveText(shown: Plan, text: string): void {
    const { replica } = this.context.diary;
    if (text === shown.text && shown.noteIds.length < 2) return;
    if (text !== '')
      replica.add({ crisisNotes: [{ id: replica.newId(), text, createdAt: replica.now() }] });
    replica.delete([...shown.noteIds]);
  }

  private saveContacts(shown: readonly Contact[], edited: readonly Contact[]): void {
    const { replica } = this.context.diary;
    for (const contact of edited) {
      const before = shown.find(({ id }) => id === contact.id);
      const changes = {
        ...(contact.label !== before?.label && { label: oneLine(contact.label) }),
        ...(contact.phoneText !== before?.phoneText && { phoneText: oneLine(contact.phoneText) }),
      };
      if (!before) replica.add({ crisisContacts: [{ ...contact, ...changes }] });
      replica.edit('crisisContacts', contact.id, changes);
    }
    const kept = new Set(edited.map(({ id }) => id));
    replica.delete(shown.map(({ id }) => id).filter((id) => !kept.has(id)));
  }
}

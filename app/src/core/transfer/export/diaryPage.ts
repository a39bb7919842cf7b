import dayjs from 'dayjs';
import Mustache from 'mustache';
import { moodEmoji, moodWords } from '../../diary/mood';
import { counted } from '../../diary/text';
import { exerciseById } from '../../exercises/catalogue';
import { clockTime, type Description } from './describeDiary';
import type { Document } from './document';
import { closingTemplate, entryTemplate, openingTemplate } from './pageTemplates';

/** The diary as a page that needs only the folder that it is in. */
export function diaryPage({ head, entries }: Description): Document {
  const monthIds = new Set(entries.map(({ day }) => day.slice(0, 7)));
  const months = new Map(
    [...monthIds].map((id) => [id, { id, name: dayjs(`${id}-15`).format('MMMM YYYY') }]),
  );
  const sections = [
    { heading: 'My plan', lines: head.crisisNotes.map(({ text }) => text) },
    {
      heading: 'My people',
      lines: head.crisisContacts.map(({ label, phoneText }) => `${label}: ${phoneText}`),
    },
    { heading: 'For my next appointment', lines: head.points.map(({ text }) => text) },
    {
      heading: 'Appointments',
      lines: head.appointments.map(({ day, agreed }) => `${day} ${agreed}`),
    },
  ];

  return {
    opening: Mustache.render(openingTemplate, {
      count: counted(entries.length, 'entry', 'entries'),
      months: [...months.values()],
    }),
    entries,
    spell(entry, index) {
      const monthId = entry.day.slice(0, 7);
      const month = months.get(monthId);
      return Mustache.render(entryTemplate, {
        entry,
        month: !entries[index - 1]?.day.startsWith(monthId) && month,
        date: `${Number(entry.day.slice(8))} ${month?.name}`,
        time: clockTime(entry),
        mood: `${moodEmoji[entry.mood]} ${moodWords[entry.mood]}`,
        exercise: exerciseById(entry.exerciseId)?.title,
      });
    },
    closing: Mustache.render(closingTemplate, {
      sections: sections.filter(({ lines }) => lines.length > 0),
    }),
  };
}

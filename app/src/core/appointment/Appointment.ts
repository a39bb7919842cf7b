import equal from 'fast-deep-equal';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { lastDays, today, type DayRange } from '../diary/days';
import { defaultPreferences, type Clip, type Preferences, type RecordOf } from '../diary/records';
import type { Replica } from '../diary/Replica';
import { compareText, oneLine } from '../diary/text';
import type { SessionContext } from '../SessionContext';
import { boundsOf, type Bounds, type Extract } from './bounds';
import { inOrder, moved, nextPosition } from './order';
import { summaryOf, type Summary } from './summary';

export const POINT_LIMIT = 200;

export type PastAppointment = RecordOf<'appointments'>;

type SummaryChoices = Preferences['summary'];

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);
const trimmedAt = ({ stamps }: RecordOf<'extracts'>): number => stamps?.bounds ?? 0;

/** What is gathered for the next appointment, and what the earlier ones left. */
export class Appointment {
  /** It has just been shown, so the user is to be asked whether it is over. */
  presented = false;
  private readonly replica: Replica;

  constructor(private readonly context: SessionContext) {
    this.replica = context.diary.replica;
    makeObservable(this, {
      presented: observableRef,
      extracts: computed,
      summary: computed,
      setPresented: action,
      finish: action,
    });
  }

  /** Each clip once, though two phones may have added it. Then the part chosen last is what plays. */
  get extracts(): Extract[] {
    const byClip = new Map<string, RecordOf<'extracts'>>();
    for (const record of inOrder(this.replica, 'extracts')) {
      const twin = byClip.get(record.clipId);
      if (!twin || trimmedAt(record) > trimmedAt(twin)) byClip.set(record.clipId, record);
    }
    return [...byClip.values()].flatMap(({ clipId, bounds }) => {
      const clip = this.context.diary.clip(clipId);
      return clip ? { clip, bounds } : [];
    });
  }

  /** A clip made private after it was added keeps its place, and does not play. */
  get playlist(): Extract[] {
    return this.extracts.filter(({ clip }) => !clip.private);
  }

  get points(): RecordOf<'points'>[] {
    return inOrder(this.replica, 'points');
  }

  /** Newest first. */
  get past(): PastAppointment[] {
    return this.replica.tables.appointments.all.sort(
      (a, b) => compareText(b.day, a.day) || compareText(b.createdAt, a.createdAt),
    );
  }

  get choices(): SummaryChoices {
    return this.context.diary.preferences.summary;
  }

  /** The days that the summary covers. */
  get range(): DayRange {
    const [last] = this.past;
    const usual = last
      ? { from: last.day, to: null }
      : lastDays(30, today(this.context.ports.clock));
    return this.choices.range ?? usual;
  }

  get summary(): Summary {
    const { diary, ports } = this.context;
    const { showsTags } = this.choices;
    return summaryOf(diary.entries, this.range, today(ports.clock), (entry) =>
      showsTags ? diary.tags.of(entry) : [],
    );
  }

  extractOf({ id }: Pick<Clip, 'id'>): Extract | undefined {
    return this.extracts.find(({ clip }) => clip.id === id);
  }

  addClip(clip: Clip): void {
    if (this.extractOf(clip)) return;
    const [id, position] = [this.replica.newId(), nextPosition(this.replica, 'extracts')];
    this.replica.add({ extracts: [{ id, clipId: clip.id, bounds: null, position }] });
  }

  trimClip(clip: Clip, part: Bounds): void {
    const bounds = equal(part, boundsOf({ clip, bounds: null })) ? null : part;
    this.replica.editEach('extracts', this.recordIds(clip), () => ({ bounds }));
  }

  moveClip({ id }: Clip, by: -1 | 1): void {
    const order = moved(idsOf(this.extracts.map(({ clip }) => clip)), id, by);
    this.replica.editEach('extracts', idsOf(this.replica.tables.extracts.all), ({ clipId }) => ({
      position: order.indexOf(clipId),
    }));
  }

  removeClip(clip: Clip): void {
    this.replica.delete(this.recordIds(clip));
  }

  addPoint(typed: string): void {
    const text = oneLine(typed);
    if (text === '' || this.points.some((point) => point.text === text)) return;
    const [id, position] = [this.replica.newId(), nextPosition(this.replica, 'points')];
    this.replica.add({ points: [{ id, text, position }] });
  }

  /** A point with nothing left in it is removed. */
  editPoint(id: string, typed: string): void {
    if (oneLine(typed) === '') this.replica.delete([id]);
    else this.replica.edit('points', id, { text: oneLine(typed) });
  }

  movePoint(id: string, by: -1 | 1): void {
    const order = moved(idsOf(this.points), id, by);
    this.replica.editEach('points', order, (point) => ({ position: order.indexOf(point.id) }));
  }

  choose(changes: Partial<SummaryChoices>): void {
    this.context.diary.setPreferences({ summary: { ...this.choices, ...changes } });
  }

  setPresented(presented: boolean): void {
    this.presented = presented;
  }

  /** The date and the note are stored before the list is cleared. */
  finish(agreed: string): void {
    const { replica } = this;
    const day = today(this.context.ports.clock);
    replica.add({
      appointments: [{ id: replica.newId(), day, agreed: agreed.trim(), createdAt: replica.now() }],
    });
    replica.delete(idsOf([...replica.tables.extracts.all, ...this.points]));
    this.choose(defaultPreferences.summary);
    this.presented = false;
  }

  noteAgreed({ id }: PastAppointment, agreed: string): void {
    this.replica.edit('appointments', id, { agreed: agreed.trim() });
  }

  private recordIds(clip: Clip): string[] {
    return idsOf(this.replica.tables.extracts.all.filter(({ clipId }) => clipId === clip.id));
  }
}

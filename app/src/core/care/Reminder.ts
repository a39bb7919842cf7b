import { compareStructural, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { today, type Day } from '../diary/days';
import type { SessionContext } from '../SessionContext';
import { upcomingReminders, type ReminderSettings } from './upcomingReminders';

export type ReminderState = 'off' | 'scheduled' | 'not-permitted' | 'failed';

/** Keeps the phone's notifications in step with the user's settings and with the diary. */
export class Reminder {
  /** What this phone is really doing. The settings are synced, but each phone has its own permission. */
  state: ReminderState = 'off';
  private latest = Promise.resolve();

  constructor(private readonly context: SessionContext) {
    const { ports, signal } = context;
    makeObservable(this, { state: observableRef });
    const stopFollowingDiary = reaction(
      () => this.settings.on && [this.settings, this.recordedDays],
      () => void this.refresh(),
      { fireImmediately: true, equals: compareStructural },
    );
    // The permission, the date and the time zone can all change while the app is away.
    const stopFollowingPhone = ports.presence.subscribe((presence) => {
      if (presence === 'active') void this.refresh();
    });
    signal.addEventListener('abort', () => {
      stopFollowingDiary();
      stopFollowingPhone();
      this.clear().catch(() => {});
    });
  }

  get settings(): ReminderSettings {
    return this.context.diary.preferences.reminder;
  }

  change(changes: Partial<ReminderSettings>): void {
    this.context.diary.setPreferences({ reminder: { ...this.settings, ...changes } });
  }

  /** The only thing that prompts, so the phone never asks unless the user has just tapped. */
  async askPermission(): Promise<boolean> {
    const granted = await this.context.ports.notifications.requestPermission().catch(() => false);
    await this.refresh();
    return granted;
  }

  /** From today on. Flying west can leave an entry in tomorrow. */
  private get recordedDays(): Day[] {
    const first = today(this.context.ports.clock);
    const days = new Set<Day>();
    for (const { day } of this.context.diary.entries) {
      if (day < first) break;
      days.add(day);
    }
    return [...days];
  }

  /** In turn, so that a slow answer from the phone cannot undo a later change. */
  private refresh(): Promise<void> {
    this.latest = this.latest.then(async () => {
      const state = await this.schedule().catch(() => 'failed' as const);
      runInAction(() => (this.state = state));
    });
    return this.latest;
  }

  private async schedule(): Promise<ReminderState> {
    const { notifications, clock } = this.context.ports;
    const permitted = this.settings.on && (await notifications.permitted());
    // By now the notifications may be those of the next account.
    if (this.context.signal.aborted) return 'off';
    if (!permitted) {
      await this.clear();
      return this.settings.on ? 'not-permitted' : 'off';
    }
    await notifications.schedule(upcomingReminders(this.settings, this.recordedDays, clock));
    return 'scheduled';
  }

  private clear(): Promise<void> {
    return this.context.ports.notifications.schedule([]);
  }
}

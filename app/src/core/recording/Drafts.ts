import { computed, makeObservable, observable, reaction, runInAction } from 'mobx';
import { momentAt } from '../diary/days';
import { blankForm, fieldsOf, type Form } from '../diary/form';
import { compareText } from '../diary/text';
import type { Footage } from '../ports/Camera';
import type { SessionContext } from '../SessionContext';
import { CameraCache } from './CameraCache';
import { clipLength } from './clipLength';
import type { Draft, Subject } from './Draft';
import { DraftStore } from './DraftStore';

/** Below the default stamp of 0, so that a recovered video's original record wins a later merge. */
const RECOVERED_STAMPS = Object.fromEntries(
  ['createdAt', 'day', 'utcOffsetMin', 'mood', 'title', 'exerciseId', 'promptIndex'].map(
    (field) => [field, -1],
  ),
);

/**
 * Recordings between the camera and the diary. Only `discard` removes a video: whatever else fails,
 * the next launch finds the file and offers it.
 */
export class Drafts {
  private readonly stored: DraftStore;
  private readonly cameraCache: CameraCache;
  /** Videos that could not be moved out of the cache. They play from there, and Save tries again. */
  private readonly stranded = observable.map<string, Footage>({}, { deep: false });

  constructor(private readonly context: SessionContext) {
    const { diary, store, ports, signal } = context;
    this.stored = new DraftStore(store);
    this.cameraCache = new CameraCache(ports);
    makeObservable(this, { all: computed });

    // Saving settles a draft, and so does sync when it brings a recovered video's record or tombstone.
    // Should this or the recovery fail, the next launch repeats it.
    reaction(
      () => this.stored.all.map(({ id }) => id).filter((id) => this.isSettled(id)),
      (ids) =>
        ids.forEach((id) => (diary.entry(id) ? this.stored.remove(id) : this.stored.erase(id))),
      { signal, fireImmediately: true, onError: () => {} },
    );
    this.recover(this.stored.all).catch(() => {});
  }

  /** Those that have a video to review, newest first. */
  get all(): Draft[] {
    return this.stored.all
      .filter((draft) => this.videoUri(draft) !== null && !this.isSettled(draft.id))
      .sort((a, b) => compareText(b.moment.createdAt, a.moment.createdAt));
  }

  get(id: string): Draft | undefined {
    return this.all.find((draft) => draft.id === id);
  }

  videoUri(draft: Draft): string | null {
    return this.context.clipFiles.videoUri(draft) ?? this.stranded.get(draft.id)?.cacheUri ?? null;
  }

  /** Comes before the camera starts, so that a kill leaves a draft to claim the file. Gives its id. */
  async begin(subject: Subject): Promise<string> {
    const id = this.context.diary.replica.newId();
    await this.cameraCache.beginTake(id);
    this.stored.add({ ...this.blank(id, this.context.ports.clock.now()), subject });
    return id;
  }

  /** Moves the take's video in, looking for it if the camera gave none. False when there is none. */
  async collect(id: string, given: Footage | null): Promise<boolean> {
    const footage = given ?? (await this.cameraCache.footageOf(id));
    if (!footage || this.isSettled(id) || this.context.signal.aborted) return false;
    this.stored.update(id, { container: footage.container });
    await this.context.clipFiles
      .adoptVideo(id, footage)
      .catch(() => runInAction(() => this.stranded.set(id, footage)));
    return true;
  }

  /** The video's own length, or else `fallbackSec`. A player says 0 when it has not loaded. */
  async measure(id: string, fallbackSec: number | null = null): Promise<number | null> {
    const draft = this.get(id);
    const uri = draft && this.videoUri(draft);
    const durationSec =
      (uri && (await this.context.ports.videoTools.durationSec(uri))) || fallbackSec;
    this.stored.update(id, { durationSec });
    return durationSec;
  }

  /** False when the phone could not store it. It is still there to be saved. */
  edit(id: string, changes: Partial<Form>): boolean {
    const form = this.stored.get(id)?.form ?? blankForm;
    return this.stored.update(id, { form: { ...form, ...changes } });
  }

  /** Does nothing without a mood. When it rejects, the draft is as it was. */
  async save(id: string): Promise<void> {
    const { diary, notices } = this.context;
    await this.moveStranded(id);
    if (this.get(id)?.durationSec === null) await this.measure(id);

    const draft = this.get(id);
    const fields = draft && fieldsOf(draft.form);
    if (!fields) return;
    const { moment, subject, container } = draft;
    const durationSec = clipLength(draft.durationSec);
    const stamps = draft.recovered && RECOVERED_STAMPS;
    diary.add({ id, ...moment, ...subject, ...fields, container, durationSec, stamps });
    if (subject.asMessage) diary.setPreferences({ messageClipId: id });
    notices.info(subject.asMessage ? 'Saved. Your message is waiting in Help now.' : 'Clip saved');
  }

  /** The words go first. A video that outlasts them is offered again, without them. */
  async discard(id: string): Promise<void> {
    await this.cameraCache.deleteFiles(id);
    const draft = this.get(id);
    if (!draft) return;
    this.stored.erase(id);
    await this.context.clipFiles.removeThumbnail(draft);
    await this.context.clipFiles.removeVideo(draft);
  }

  /** Call when erasing the diary: the camera cache is outside the diary's directory. */
  async clearCameraCache(): Promise<void> {
    for (const { id } of this.stored.all) await this.cameraCache.deleteFiles(id);
  }

  private async moveStranded(id: string): Promise<void> {
    const footage = this.stranded.get(id);
    if (!footage) return;
    await this.context.clipFiles.adoptVideo(id, footage);
    runInAction(() => this.stranded.delete(id));
  }

  private async recover(fromLastRun: Draft[]): Promise<void> {
    const { diary, clipFiles } = this.context;
    await diary.replica.loading;
    for (const video of clipFiles.videos.filter(({ id }) => !this.isSettled(id))) {
      if (this.get(video.id)) continue;
      const { modifiedAt } = await clipFiles.openVideo(video);
      this.stored.add({
        ...(this.stored.get(video.id) ?? { ...this.blank(video.id, modifiedAt), recovered: true }),
        ...video,
      });
    }
    for (const { id, container } of fromLastRun) {
      if (this.get(id) || (await this.collect(id, null))) continue;
      const neverHadVideo = container === undefined;
      if (neverHadVideo) this.stored.remove(id);
    }
  }

  private isSettled(id: string): boolean {
    const { diary } = this.context;
    return diary.entry(id) !== undefined || diary.replica.isDeleted(id);
  }

  private blank(id: string, at: number): Draft {
    const moment = momentAt(at, this.context.ports.clock);
    return { id, moment, subject: {}, form: blankForm, durationSec: null };
  }
}

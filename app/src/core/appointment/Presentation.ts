import { action, computed, makeObservable, observableRef } from 'mobx';
import { readChecked, writeChecked } from '../diary/checkedValue';
import type { SessionContext } from '../SessionContext';
import type { Bounds, Extract } from './bounds';

const SHOWING = 'presentation';

/** The screen that presenting began on. */
interface Origin {
  name: string;
  params?: object;
}

interface Showing {
  /** `private` is as the clip was when the user agreed to show it. */
  items: { clipId: string; bounds: Bounds | null; private: boolean }[];
  opensOnSummary: boolean;
  origin: Origin;
}

export type Slide = 'summary' | Extract | 'end';

/** A private clip is shown only by itself, and only after asking. */
export const needsConsent = (extracts: readonly Extract[], opensOnSummary: boolean): boolean =>
  !opensOnSummary && extracts.length === 1 && extracts.every(({ clip }) => clip.private);

/** What is shown while the phone is in other hands. It is stored, so a relaunch is no way out of it. */
export class Presentation {
  private showing: Showing | null;

  constructor(private readonly context: SessionContext) {
    this.showing = readChecked<Showing>(context.store, SHOWING)?.value ?? null;
    makeObservable<this, 'showing'>(this, {
      showing: observableRef,
      slides: computed,
      start: action,
      stop: action,
    });
  }

  get active(): boolean {
    return this.showing !== null;
  }

  get origin(): Origin | undefined {
    return this.showing?.origin;
  }

  /** Leaves out a clip that another phone has since deleted or made private. All but a lone clip end on a card. */
  get slides(): Slide[] {
    const { items = [], opensOnSummary = false } = this.showing ?? {};
    const extracts = items.flatMap((item) => {
      const clip = this.context.diary.clip(item.clipId);
      return clip && (item.private || !clip.private) ? { clip, bounds: item.bounds } : [];
    });
    if (opensOnSummary) return ['summary', ...extracts, 'end'];
    return extracts.length === 1 ? extracts : [...extracts, 'end'];
  }

  /** Takes only the clips that are on this phone, so that nothing waits for a network. */
  start(extracts: readonly Extract[], opensOnSummary: boolean, origin: Origin): void {
    const consented = needsConsent(extracts, opensOnSummary);
    const items = extracts
      .filter(({ clip }) => this.context.clipFiles.hasVideo(clip) && (consented || !clip.private))
      .map(({ clip, bounds }) => ({ clipId: clip.id, bounds, private: clip.private }));
    const showing = { items, opensOnSummary, origin };
    writeChecked(this.context.store, SHOWING, showing);
    this.showing = showing;
  }

  /** It ends even if this throws, which means that the next launch returns to it. */
  stop(): void {
    this.showing = null;
    this.context.store.remove(SHOWING);
  }
}

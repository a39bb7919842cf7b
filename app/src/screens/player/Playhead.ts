import { makeAutoObservable, observableRef } from 'mobx';
import type { Bounds } from '../../core/appointment/bounds';
import type { Playback } from '../views';

/** Time is reported this often, so stopping this early never plays past an extract's end. */
const REPORT_SEC = 0.1;
/** A phone can go on reporting the old time for a moment after a seek. */
const STALE_REPORTS = 3;

/** Where playback is. It outlives the native player, which is released whenever it cannot be seen. */
export class Playhead {
  playing = false;
  loaded = false;
  view: Playback | null = null;
  positionSec: number;
  private staleReports = 0;

  constructor(
    public durationSec: number,
    private bounds: Bounds | null = null,
    private readonly onFinished = (): void => {},
  ) {
    this.positionSec = this.startSec;
    makeAutoObservable(this, { view: observableRef }, { autoBind: true });
  }

  get startSec(): number {
    return this.bounds?.startSec ?? 0;
  }

  get endSec(): number {
    return this.bounds?.endSec ?? this.durationSec;
  }

  /** The native player's ref. Losing the player pauses, so that nothing resumes by itself. */
  readonly attach = (view: Playback | null): void => {
    this.view = view;
    if (view) return;
    this.playing = false;
    this.loaded = false;
  };

  play(): void {
    if (this.positionSec >= this.endSec - REPORT_SEC) this.seekTo(this.startSec);
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  toggle(): void {
    if (this.playing) this.pause();
    else if (this.view) this.play();
  }

  seekTo(sec: number): void {
    this.positionSec = Math.min(this.endSec, Math.max(this.startSec, sec));
    this.staleReports = STALE_REPORTS;
    if (this.loaded) this.view?.seekTo(this.positionSec);
  }

  setBounds(bounds: Bounds): void {
    this.bounds = bounds;
    this.pause();
  }

  noteLoaded(durationSec: number | null): void {
    this.durationSec = durationSec ?? this.durationSec;
    this.loaded = true;
    if (this.positionSec > 0) this.seekTo(this.positionSec);
  }

  noteTime(sec: number): void {
    if (!this.playing) return;
    if (Math.abs(sec - this.positionSec) > 0.5 && this.staleReports-- > 0) return;
    this.positionSec = sec;
    this.durationSec = Math.max(this.durationSec, sec);
    if (this.bounds && sec >= this.endSec - REPORT_SEC) this.finish();
  }

  finish(): void {
    if (!this.playing) return;
    this.pause();
    this.positionSec = this.endSec;
    this.onFinished();
  }
}

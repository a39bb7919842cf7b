import type { Moment } from '../diary/days';
import type { Form } from '../diary/form';
import type { Container } from '../ports/Camera';

/** What a recording answers. A free recording has none of it. */
export interface Subject {
  readonly exerciseId?: string;
  readonly promptIndex?: number;
  /** The clip is to wait on Help now. */
  readonly asMessage?: boolean;
}

/** A recording that is not a clip yet. The clip will have its id, and so its files. */
export interface Draft {
  readonly id: string;
  readonly moment: Moment;
  readonly subject: Subject;
  readonly form: Form;
  /** Absent until its video has been found. */
  readonly container?: Container;
  /** Set if the draft was created from an orphaned video file. */
  readonly recovered?: true;
  /** Unrounded, and null while unknown. */
  readonly durationSec: number | null;
}

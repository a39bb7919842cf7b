import type { RecordOf } from '../diary/records';

/** The part of a clip that plays. */
export type Bounds = NonNullable<RecordOf<'extracts'>['bounds']>;

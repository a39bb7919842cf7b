import { counted } from '../../core/diary/text';
import type { Exercise } from '../../core/exercises/catalogue';

export const sizeOf = ({ prompts, suggestedMin }: Exercise): string =>
  `${counted(prompts.length, 'prompt')} · about ${counted(suggestedMin, 'minute')}`;

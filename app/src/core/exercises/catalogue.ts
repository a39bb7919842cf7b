import { crisis } from './crisis';
import { diet } from './diet';
import { relationships } from './relationships';
import { wellbeing } from './wellbeing';

export const categories = ['wellbeing', 'relationships', 'diet', 'crisis'] as const;
export type Category = (typeof categories)[number];

export const categoryNames: Record<Category, string> = {
  wellbeing: 'Well-being',
  relationships: 'Relationships',
  diet: 'Diet',
  crisis: 'Crisis',
};

/** Clips refer to an exercise's id and to the order of its prompts, so neither may change. */
export interface Exercise {
  id: string;
  category: Category;
  title: string;
  prompts: readonly string[];
  suggestedMin: number;
}

const content = { wellbeing, relationships, diet, crisis };

export const exercises: readonly Exercise[] = categories.flatMap((category) =>
  content[category].map((exercise) => ({ ...exercise, category })),
);

const byId = new Map<string | null, Exercise>(exercises.map((exercise) => [exercise.id, exercise]));

export const exerciseById = (id: string | null): Exercise | undefined => byId.get(id);

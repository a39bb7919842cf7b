import type { Entry, Tag } from './records';
import { perPage } from './Table';
import { fold, foldLetters } from './text';

type Page = readonly Entry[];
type TagsById = ReadonlyMap<string, Tag>;
type PageCache = (page: Page) => string[];

/** `Tags.byId` is a new map whenever a tag changes, which invalidates the cache. */
const caches = new WeakMap<TagsById, PageCache>();

/** For each entry of `page`, its folded tag names, title and note as one string. */
export function getSearchTexts(page: Page, tagsById: TagsById): string[] {
  const cache = caches.get(tagsById) ?? createPageCache(tagsById);
  caches.set(tagsById, cache);
  return cache(page);
}

function createPageCache(tagsById: TagsById): PageCache {
  const namesById = new Map([...tagsById].map(([id, { name }]) => [id, fold(name)]));
  const getName = (id: string): string => namesById.get(id) ?? '';
  return perPage((page: Page) => {
    const texts = foldTitlesAndNotes(page);
    return page.map(({ tagIds }, index) => `${tagIds.map(getName).join(' ')} ${texts[index]}`);
  });
}

/** Folding a page as one string is several times faster on Hermes than folding each entry. */
const foldTitlesAndNotes = perPage((page: Page): string[] => {
  const texts = page.map(({ title, note }) => `${title} ${note}`);
  const folded = foldLetters(texts.join('\0')).split('\0');
  return folded.length === texts.length ? folded : texts.map(foldLetters);
});

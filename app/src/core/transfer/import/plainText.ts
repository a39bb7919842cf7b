import { Parser } from 'htmlparser2';

const blocks = new Set(['p', 'div', 'ul', 'ol', 'li', 'h1', 'h2', 'h3', 'blockquote']);
const tags = [...blocks, 'br', 'b', 'i', 'u', 's', 'a', 'em', 'strong', 'strike', 'span', 'font'];

/** Older notes are plain text, where "a<b" and "<sigh>" are the writer's own words. */
const notMarkup = new RegExp(
  `<(?!/?(?:${tags.join('|')})(?:\\s[\\w-]+=[^<>]*| ?/?)>)|&(?!#?\\w+;)`,
  'gi',
);

/** A note from Daylio's editor, with its lines and bullets and without its formatting. */
export function plainText(html: string): string {
  if (!/[<&]/.test(html)) return html.trim();
  const lines: string[] = [];
  let line = '';
  const endLine = (): void => {
    lines.push(line);
    line = '';
  };
  new Parser({
    ontext: (text) => (line += text),
    onopentagname(name) {
      if (name === 'br' || (blocks.has(name) && line !== '')) endLine();
      if (name === 'li') line = '• ';
    },
    onclosetag(name) {
      if (blocks.has(name) && line !== '') endLine();
    },
  }).end(html.replace(notMarkup, (sign) => (sign === '<' ? '&lt;' : '&amp;')));
  return [...lines, line].join('\n').trim();
}

import { decode } from 'html-entities';

const BLOCK_TAG = /<\/?(?:br|p|li|div|ul|ol|h[1-6]|tr|section|article|title)\b[^<>]*>/gi;
const TAG = /<\/?[a-z!][^<>]*>/gi;
const CODE_OPENING = /<(script|style)\b[^<>]*>/gi;

/** Some sites escape twice (&amp;nbsp;), and some escape their tags. */
export function plainText(html: string): string {
  return decode(decode(html)).replace(BLOCK_TAG, '\n').replace(TAG, '');
}

/** A page's JSON-LD blocks, and the page without its scripts and styles. */
export function splitScripts(html: string): { blocks: string[]; rest: string } {
  const blocks: string[] = [];
  let rest = '';
  let from = 0;
  for (const { 0: tag, 1: name, index } of html.matchAll(CODE_OPENING)) {
    if (index < from) continue;
    const closing = new RegExp(`</${name}`, 'gi');
    closing.lastIndex = index;
    const end = closing.exec(html)?.index ?? html.length;
    if (/json/i.test(tag)) blocks.push(html.slice(index + tag.length, end));
    rest += html.slice(from, index);
    from = end;
  }
  return { blocks, rest: rest + html.slice(from) };
}

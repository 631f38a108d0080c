import { stripMarks, westernDigits } from './fold';
import { plainLetters } from './tokens';

/** Emoji, dingbats, arrows and boxes, with the selectors that dress them. */
const PICTURES =
  /[\u2190-\u21ff\u2300-\u23ff\u2460-\u27bf\u2900-\u2bff\ue000-\uf8ff\ufe0e\ufe0f\u20e3]|[\ud83c-\ud83e][\udc00-\udfff]/g;
/** Terminal colours and control characters, all but the tab and the line break. */
const CONTROLS = /\u001b\[[\d;]{0,20}m|[\u0000-\u0008\u000e-\u001f\u007f]/g;
const KEYCAP = /^(\d)\ufe0f?\u20e3/;
/** ①, ❶, ➀ and ➊ each start a run of ten. */
const CIRCLED = /^[\u2460-\u2469\u2776-\u2793]\ufe0f?/;
/** A chat app's bold or italic around a whole line. */
const CHAT_EMPHASIS = /^([*_])([^\s*_][^*_]*)\1$/;
const BULLETS = new Set([...' -–—_*•·●○◦‣⁃∙>«»"“”#=~+،,:؛;)']);
/** "1. ", "2) ", "(3) " and "4- ", but not "1.5", "2-3" or "1 - 2 كوب". */
const NUMBERING =
  /^\(?(\d{1,2})(?:\s?[.)](?!\d)|\)|[-–_/:]\s|\s?[-–_/:](?=\s?[^\s\d¼-¾⅐-⅞])(?!inch|cm|ounce|oz|pound|lb))\s?/;

function circledNumber(code: number): number {
  return ((code - (code < 0x2776 ? 0x2460 : 0x2776)) % 10) + 1;
}

/** One line as the parsers read it: no invisible marks or pictures, Western digits and single spaces. */
export function tidyLine(line: string): string {
  const numbered = westernDigits(
    stripMarks(plainLetters(line.replace(CONTROLS, '').replace(/(^|[\s\d٠-٩])ـ+(?=\s)/g, '$1-'))),
  )
    .trim()
    .replace(KEYCAP, '$1) ')
    .replace(CIRCLED, (sign) => `${circledNumber(sign.charCodeAt(0))}) `);
  return numbered
    .replace(PICTURES, ' ')
    .replace(/\*\*|__/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CHAT_EMPHASIS, '$2');
}

export function stripBullet(line: string): string {
  let start = 0;
  const isStrayDot = (): boolean => line[start] === '.' && !/\d/.test(line.charAt(start + 1));
  while (BULLETS.has(line.charAt(start)) || isStrayDot()) start++;
  return line.slice(start).replace(/^\[[ xX]?\] ?/, '');
}

/** A tidy line without its bullet, and the number that it had in a numbered list. */
export function stripMarker(line: string): { text: string; number: number | null } {
  const bare = stripBullet(line);
  const match = NUMBERING.exec(bare);
  // In "1- 2 كوب" the 1 numbers the line, and in "1/ 2 كوب" it is half of a fraction.
  const isFraction = /^\d\/ \d/.test(bare);
  if (!match || isFraction) return { text: bare, number: null };
  return { text: stripBullet(bare.slice(match[0].length)), number: Number(match[1]) };
}

import { MAX_IMPORT_BYTES, type ImportResult } from '../own/imported';
import { stripMarks } from '../text/fold';
import { plainLetters } from '../text/tokens';
import { plainText, splitScripts } from './markup';
import { MAX_INGREDIENTS, MAX_STEPS, PROBLEMS } from './problems';
import { readJson } from './read-json';
import { readText } from './read-text';

/** An object, or a list of objects or lists. "[وصفة] كبسة" is text. */
const JSON_OPENING = /^(\{\s*["'“}]|\{\s*\w+\s*:|\[\s*[[{"\]]|\{$)/;
const LEADING_COMMENT = /^(\/\/|#)[^\n]*\n(?=[{[]\s*[{"])/;
const TRAILING_COMMA = /,(?= *[}\]] *([,}\]]|$))/g;
const CODE_FENCE = /^```\w*|```$/g;
/** What bytes become when they are not UTF-8. */
const UNDECODED = /[\0\ufffd]/g;
const UNDECODED_SHARE = 0.05;
const JSON_WRAPPING = /^(\/[/*] ?)?<!\[CDATA\[( ?\*\/)?|(\/[/*] ?)?\]\]>( ?\*\/)?$|^<!--|-->$|;$/g;

function isTooLarge(text: string): boolean {
  return text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES;
}

/** Undefined when it is not JSON. Sites leave trailing commas and raw line breaks, and pasting brings hard spaces. */
function parsed(json: string): unknown {
  const bare = stripMarks(plainLetters(json)).trim().replace(JSON_WRAPPING, '');
  try {
    return JSON.parse(
      bare
        .replace(/[\t\n\r\u00a0]/g, ' ')
        .trim()
        .replace(TRAILING_COMMA, ''),
    );
  } catch {
    return undefined;
  }
}

function readAny(text: string): ImportResult {
  if (JSON_OPENING.test(text)) {
    const data = parsed(text);
    return data === undefined ? { errors: [PROBLEMS.brokenJson] } : readJson(data);
  }
  const { blocks, rest } = splitScripts(text);
  if (blocks.length === 0) return readText(plainText(rest));

  const data = blocks.map(parsed);
  const embedded = readJson(data);
  if ('recipe' in embedded) return embedded;
  const page = readText(plainText(rest));
  if ('recipe' in page) return page;
  return data.includes(undefined) ? { errors: [PROBLEMS.brokenJson] } : embedded;
}

/** Reads pasted text or a file's text into a recipe for the Editor, or says which fields are at fault. */
export function readRecipe(input: string): ImportResult {
  if (isTooLarge(input)) return { errors: [PROBLEMS.tooLarge] };
  const text = input
    .replace(/^[\s\u200e\u200f\u202a-\u202e]+/, '')
    .replace(LEADING_COMMENT, '')
    .trimEnd()
    .replace(CODE_FENCE, '')
    .trim();
  if (text === '') return { errors: [PROBLEMS.empty] };
  if ((text.match(UNDECODED)?.length ?? 0) > text.length * UNDECODED_SHARE) return { errors: [PROBLEMS.notText] };

  const result = readAny(text);
  if ('errors' in result) return result;
  if (result.recipe.ingredients.length > MAX_INGREDIENTS) return { errors: [PROBLEMS.tooManyIngredients] };
  return result.recipe.steps.length > MAX_STEPS ? { errors: [PROBLEMS.tooManySteps] } : result;
}

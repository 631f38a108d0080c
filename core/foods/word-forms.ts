import { readingsOf } from '../text/stems';
import { wordMap, wordSet, type Token } from '../text/tokens';
import { foodById, type Food } from './dictionary';
import { isEveryday, isFigurative } from './false-friends';
import { foodCalled } from './phrases';

/** Endings, and what the name may have in their place. */
const ENDINGS: readonly (readonly [ending: RegExp, inName: readonly string[]])[] = [
  // A pronoun or the dual, before which ة is written ت: سمنتنا، لوزتين، حليبك.
  [/ت(نا|ها|هم|كم|[كجهيو]|ين)$/, ['ه', '']],
  [/(نا|ها|هم|كم|[كجو])$/, ['']],
  // The sound plural, and one piece: اللوزات، لوزة.
  [/ات(نا|ها|هم|كم|ك|ه|ي)?$/, ['ه', '', 'ا']],
  [/ه$/, ['']],
  // The same in Egypt: بيضاية، جمبرياية.
  [/اي(ه|ات|تين)$/, ['', 'ه']],
];
const SHORTEST_ROOT = 3;
/** Long loan words end in ا or ة alike: نوتيلا، نوتيلة. Short ones would be other words. */
const LOAN = /^(.{5,})[ها]$/;

/** Ordinary words that look like a form of a food's name. */
const LOOK_ALIKES = wordSet(
  'دقيقة دقيقتين دقيقتان عيشة سمكها سمكهم خبزها خبزهم ملوحة ويفرك تميزه تميزها حلزونات بانكوك',
);

/** Foods that cooks make a verb or a participle of: نبقسمط القطع، قالب مزبّد. */
const ROOTS = wordMap<string>([
  ['بقسمط بانيه باني', 'breadcrumb'],
  ['زبد', 'butter'],
  ['سمن', 'ghee'],
  ['جبن', 'cheese'],
  ['سمسم', 'sesame'],
  ['لوز', 'almond'],
]);
/** "We do it", or "done". The third person is left out: حتى يزبد is foam, and يتجبن is curdling. */
const DERIVED = new RegExp(`^(?:[بكمحه]?ن|م)(${[...ROOTS.keys()].join('|')})(?:و?(?:ه|ها|هم)?|ين)$`);

function namesBehind(stem: string): string[] {
  const names = ENDINGS.flatMap(([ending, inName]) => {
    const root = stem.replace(ending, '');
    return root === stem || root.length < SHORTEST_ROOT ? [] : inName.map((letter) => root + letter);
  });
  // A key held too long: سمسمم، حليييب. A doubled first letter is a verb's: تتميز.
  const once = stem.charAt(0) + stem.slice(1).replace(/(.)\1+/g, '$1');
  if (once !== stem && once.length >= SHORTEST_ROOT) names.push(once);
  const loan = LOAN.exec(stem)?.[1];
  return loan ? [...names, `${loan}ا`, `${loan}ه`] : names;
}

/** The words that a token may be a form of, itself first: عجينتنا is عجينة. */
export function baseWords({ key }: Token): string[] {
  return readingsOf(key).flatMap(({ stem }) => [stem, ...namesBehind(stem)]);
}

/** The allergenic food behind a word that the dictionary does not spell: سمنتنا، اللوزات، نبقسمط. */
export function foodByForm(tokens: readonly Token[], at: number): Food | undefined {
  for (const { stem, particle } of readingsOf(tokens[at]?.key ?? '')) {
    if (LOOK_ALIKES.has(stem)) return undefined;
    const derived = foodById(ROOTS.get(DERIVED.exec(stem)?.[1] ?? '') ?? null);
    if (derived) return derived;
    for (const name of namesBehind(stem)) {
      const food = foodCalled(name);
      const phrase = food?.allergens && { food, stem: name, particle, length: 1 };
      if (phrase && !isEveryday(tokens, at, phrase) && !isFigurative(tokens, at, phrase)) return food;
    }
  }
  return undefined;
}

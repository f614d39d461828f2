/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '&': ' and ',
};
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'\u2019]/g;
// Ranges rather than \p{L}, so that Node and Hermes split every script alike.
const SPACES_AND_PUNCTUATION = /[^a-z0-9\u00c0-\u1fff\u2e80-\uffff]+/;

const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[æœßøłđı&]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .split(SPACES_AND_PUNCTUATION)
    .filter(Boolean);
}

/** "3" for "three" and "three" for "3". */
function otherSpelling(word: string): string {
  return NUMBERS.includes(word) ? String(NUMBERS.indexOf(word)) : (NUMBERS[Number(word)] ?? word);
}

/** A bit for each letter in the text. Letters that share a bit only rule out fewer titles. */
function lettersIn(text: string): number {
  return [...text].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 30)), 0);
}

/** A title made ready for many searches. */
export interface SearchableTitle {
  /** Rules out most titles without reading them. */
  letters: number;
  words: string;
  /** From each word to the end with no gaps, so that `pushup` finds "Push-Up". */
  runs: string;
}

export function searchableTitle(title: string): SearchableTitle {
  const words = plainWords(title);
  const runsOf = (spelling: string[]): string[] =>
    spelling.map((_, index) => ` ${spelling.slice(index).join('')}`);
  const respelt = words.map(otherSpelling);
  return {
    letters: lettersIn([...words, ...respelt].join('')),
    words: words.join(' '),
    runs: [...new Set([...runsOf(words), ...runsOf(respelt)])].join(''),
  };
}

/** A title matches when it holds every typed word, whole or in part, in any order. */
export function titleMatcher(typed: string): (title: SearchableTitle) => boolean {
  const terms = plainWords(typed)
    .map((word) => word.replace(/(...)s$/, '$1'))
    .map((singular) => ({ inside: singular, atStart: ` ${singular}` }));
  const needed = lettersIn(terms.map(({ inside }) => inside).join(''));
  return ({ letters, words, runs }) =>
    (letters & needed) === needed &&
    terms.every(({ inside, atStart }) => words.includes(inside) || runs.includes(atStart));
}

import { singleLineSchema } from '../input';

export const SUGGESTION_COUNT = 5;
export const SUGGESTION_MIN_LENGTH = 2;

interface Named {
  id: string;
  name: string;
  /** `normalizeName(name)`, for callers that keep it: folding is the slow part of a search. */
  nameNormalized?: string;
}

const APOSTROPHES = /['`´‘’ʼ′]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const WORD_BREAKS = /[\s.,\-\u2010-\u2015]+/g;
// Latin letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** The form in which names are searched and ordered: no case, accents or apostrophes. */
export function normalizeName(name: string): string {
  return (
    name
      // First, because NFKD would turn ´ into a space.
      .replace(APOSTROPHES, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTS, '')
      .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
      .replace(WORD_BREAKS, ' ')
      .trim()
  );
}

export function getSearchWords(text: string): string[] {
  // Stored names have passed `singleLineSchema`, which removes invisible characters from pasted text.
  return normalizeName(singleLineSchema.parse(text)).split(' ').filter(Boolean);
}

// By code point, which is how PostgreSQL's "C" collation orders UTF-8; `<` compares UTF-16 units.
function compareText(a: string, b: string): number {
  let index = 0;
  while (index < a.length && a.charCodeAt(index) === b.charCodeAt(index)) index += 1;
  return (a.codePointAt(index) ?? -1) - (b.codePointAt(index) ?? -1);
}

interface Match<Person extends Named> {
  person: Person;
  key: string;
  rank: number;
}

const compareMatches = (a: Match<Named>, b: Match<Named>): number =>
  a.rank - b.rank || compareText(a.key, b.key) || compareText(a.person.id, b.person.id);

function bestMatches<Person extends Named>(
  people: readonly Person[],
  words: string[],
  limit: number,
  rankOf: (key: string) => number,
): Person[] {
  let best: Match<Person>[] = [];
  // The last of the best so far. Most names fall behind it, and are never sorted.
  let cutoff: Match<Person> | undefined;
  for (const person of people) {
    const key = person.nameNormalized ?? normalizeName(person.name);
    if (!words.every(word => key.includes(word))) continue;
    const match = { person, key, rank: rankOf(key) };
    if (cutoff && compareMatches(match, cutoff) > 0) continue;
    best.push(match);
    if (best.length < 2 * limit) continue;
    best = best.sort(compareMatches).slice(0, limit);
    cutoff = best[limit - 1];
  }
  return best
    .sort(compareMatches)
    .slice(0, limit)
    .map(({ person }) => person);
}

/** The first people whose name holds every word of `text`, in the order the server lists them. */
export function searchByName<Person extends Named>(
  people: readonly Person[],
  text: string,
  limit = Infinity,
): Person[] {
  return bestMatches(people, getSearchWords(text), limit, () => 0);
}

/** 0 when the name starts with the first word typed, 1 when a later word of it does, else 2. */
function suggestionRank(key: string, firstWord: string): number {
  if (key.startsWith(firstWord)) return 0;
  return key.includes(` ${firstWord}`) ? 1 : 2;
}

export function suggestByName<Person extends Named>(
  people: readonly Person[],
  text: string,
): Person[] {
  const words = getSearchWords(text);
  if (words.join(' ').length < SUGGESTION_MIN_LENGTH) return [];
  return bestMatches(people, words, SUGGESTION_COUNT, key => suggestionRank(key, words[0]));
}

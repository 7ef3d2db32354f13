export const SUGGESTION_COUNT = 5;
export const SUGGESTION_MIN_LENGTH = 2;

interface Named {
  id: string;
  name: string;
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

export const searchWords = (text: string): string[] =>
  normalizeName(text).split(' ').filter(Boolean);

// By code point, which is how PostgreSQL's "C" collation orders UTF-8; `<` compares UTF-16 units.
function compareText(a: string, b: string): number {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  return (a.codePointAt(index) ?? -1) - (b.codePointAt(index) ?? -1);
}

/** The people whose name holds every word of `text`, in the order the server lists them. */
export function searchByName<Person extends Named>(
  people: readonly Person[],
  text: string,
): Person[] {
  const words = searchWords(text);
  return people
    .map(person => ({ person, key: normalizeName(person.name) }))
    .filter(({ key }) => words.every(word => key.includes(word)))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.person.id, b.person.id))
    .map(({ person }) => person);
}

/** 0 when the name starts with the first word typed, 1 when a later word of it does, else 2. */
function suggestionRank(name: string, firstWord: string): number {
  const key = normalizeName(name);
  if (key.startsWith(firstWord)) return 0;
  return key.includes(` ${firstWord}`) ? 1 : 2;
}

export function suggestByName<Person extends Named>(
  people: readonly Person[],
  text: string,
): Person[] {
  if (normalizeName(text).length < SUGGESTION_MIN_LENGTH) return [];
  const [firstWord] = searchWords(text);
  return searchByName(people, text)
    .map(person => ({ person, rank: suggestionRank(person.name, firstWord) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, SUGGESTION_COUNT)
    .map(({ person }) => person);
}

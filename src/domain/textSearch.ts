/** Free-text matching for searches on the device, tolerant of typos and abbreviations. */

const WORD_PATTERN = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+(?:[-_:]\d+)*/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const MIN_ABBREVIATION_LENGTH = 3;
const CHARACTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

const SIMILARITY = { exact: 1, prefix: 0.8, typo: 0.6, contraction: 0.5, none: 0 };

/** Returns the distinct lower-case words without accents. A tag or code like "T-07" is one word. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
  return [...new Set(foldedText.match(WORD_PATTERN)?.map(word => word.replace(/:/g, '-')))];
}

/** Whether `maxEditCount` insertions, deletions, substitutions or transpositions suffice. */
function isWithinEditDistance(first: string, second: string, maxEditCount: number): boolean {
  if (first === second) {
    return true;
  }
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) {
    return false;
  }
  if (first[0] === second[0]) {
    return isWithinEditDistance(first.slice(1), second.slice(1), maxEditCount);
  }
  const matchesAfter = (firstOffset: number, secondOffset: number) =>
    isWithinEditDistance(first.slice(firstOffset), second.slice(secondOffset), maxEditCount - 1);
  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(0, 1) ||
    matchesAfter(1, 0) ||
    (isTransposed && matchesAfter(2, 2))
  );
}

/** Whether `shortWord` is `longWord` without its vowels and some consonants, like "gbx". */
function isContraction(shortWord: string, longWord: string): boolean {
  if (shortWord[0] !== longWord[0] || /[aeiou]/.test(shortWord.slice(1))) {
    return false;
  }
  let searchIndex = 0;
  return [...shortWord].every(letter => {
    searchIndex = longWord.indexOf(letter, searchIndex) + 1;
    return searchIndex > 0;
  });
}

function calculateSimilarity(term: string, word: string): number {
  if (term === word) {
    return SIMILARITY.exact;
  }
  // Codes, tags and references that differ in one digit are unrelated.
  if (/\d/.test(term + word)) {
    return word.endsWith(`-${term}`) || word.replace(/-/g, '') === term
      ? SIMILARITY.prefix
      : SIMILARITY.none;
  }
  const [shortWord, longWord] = term.length <= word.length ? [term, word] : [word, term];
  if (shortWord.length < MIN_ABBREVIATION_LENGTH) {
    return term.length > 1 && word.startsWith(term) ? SIMILARITY.contraction : SIMILARITY.none;
  }
  if (longWord.startsWith(shortWord)) {
    return SIMILARITY.prefix;
  }
  const typoCount = Math.min(MAX_TYPO_COUNT, Math.floor(shortWord.length / CHARACTERS_PER_TYPO));
  if (isWithinEditDistance(term, word, typoCount)) {
    return SIMILARITY.typo;
  }
  return isContraction(shortWord, longWord) ? SIMILARITY.contraction : SIMILARITY.none;
}

/** Compares each distinct word with `term` once, however many records contain it. */
function createTermScorer(term: string): (words: readonly string[]) => number {
  const similarities = new Map<string, number>();
  return words =>
    words.reduce((bestSimilarity, word) => {
      let similarity = similarities.get(word);
      if (similarity === undefined) {
        similarity = calculateSimilarity(term, word);
        similarities.set(word, similarity);
      }
      return Math.max(bestSimilarity, similarity);
    }, 0);
}

/**
 * Returns a function that scores the result of `splitSearchWords` against `searchText`. A higher
 * score is a better match, and 0 means that no more than half of the search terms matched.
 */
export function createTextScorer(searchText: string): (words: readonly string[]) => number {
  const termScorers = splitSearchWords(searchText).map(createTermScorer);
  return words => {
    const scores = termScorers.map(scoreTerm => scoreTerm(words)).filter(score => score > 0);
    return scores.length * 2 > termScorers.length ? scores.reduce((sum, score) => sum + score) : 0;
  };
}

import type { ErrorCode } from '../api/generated';

const MAX_SUGGESTION_COUNT = 3;
const MIN_DESCRIPTION_SEARCH_LENGTH = 3;

/**
 * Returns catalogue codes for the normalized `typedText`: those that start with it, then those that
 * contain it, then those whose description does. A complete catalogue code needs no suggestions.
 */
export function suggestErrorCodes(
  typedText: string,
  descriptionsByCode: ReadonlyMap<ErrorCode, string>,
  enteredCodes: readonly ErrorCode[],
): ErrorCode[] {
  if (typedText === '' || descriptionsByCode.has(typedText)) {
    return [];
  }
  const codes = [...descriptionsByCode.keys()].filter(code => !enteredCodes.includes(code)).sort();
  const matchesDescription = (code: ErrorCode) =>
    typedText.length >= MIN_DESCRIPTION_SEARCH_LENGTH &&
    descriptionsByCode.get(code)?.toUpperCase().includes(typedText);
  const suggestions = new Set([
    ...codes.filter(code => code.startsWith(typedText)),
    ...codes.filter(code => code.includes(typedText)),
    ...codes.filter(matchesDescription),
  ]);
  return [...suggestions].slice(0, MAX_SUGGESTION_COUNT);
}

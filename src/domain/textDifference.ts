import { diffArrays } from 'diff';

/** The comparison is quadratic in the number of edits, so a rewritten text is replaced whole. */
const MAX_EDIT_COUNT = 300;

/**
 * A word or a punctuation mark, with the white space before it. The library's word tokenizer would
 * split "E-104", "2.4" and "08:30".
 */
const TOKEN_PATTERN = /\s*(?:\S*[^\s.,;:!?]|\S)/g;

export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  /** The white space before `text`. */
  separator: string;
  text: string;
}

function splitTokens(text: string): string[] {
  return ` ${text.trim()}`.match(TOKEN_PATTERN) ?? [];
}

export function compareWords(previousText: string, currentText: string): TextSegment[] {
  const previousTokens = splitTokens(previousText);
  const currentTokens = splitTokens(currentText);
  const changes = diffArrays(previousTokens, currentTokens, {
    comparator: (first, second) => first.trim() === second.trim(),
    maxEditLength: MAX_EDIT_COUNT,
  }) ?? [
    { added: false, removed: true, value: previousTokens },
    { added: true, removed: false, value: currentTokens },
  ];

  return changes.map(({ added, removed, value }, index) => {
    const changeKind = added ? 'added' : 'removed';
    const spacedText = value.join('');
    const text = spacedText.trim();
    return {
      kind: added || removed ? changeKind : 'unchanged',
      separator: index === 0 ? '' : spacedText.slice(0, -text.length),
      text,
    };
  });
}

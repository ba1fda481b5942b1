import { diffArrays } from 'diff';

/** The comparison is quadratic in the number of edits, so a rewritten text is replaced whole. */
const MAX_EDIT_COUNT = 300;

export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

/** Splits at white space only, which keeps "E-104", "2.4" and "08:30" whole. */
function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function compareWords(previousText: string, currentText: string): TextSegment[] {
  const changes = diffArrays(splitWords(previousText), splitWords(currentText), {
    maxEditLength: MAX_EDIT_COUNT,
  });
  if (!changes) {
    return [
      { kind: 'removed', text: previousText },
      { kind: 'added', text: currentText },
    ];
  }
  return changes.map(({ added, removed, value }) => {
    const changeKind = added ? 'added' : 'removed';
    return { kind: added || removed ? changeKind : 'unchanged', text: value.join(' ') };
  });
}

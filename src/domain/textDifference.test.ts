import { compareWords } from './textDifference';

describe('compareWords', () => {
  it('replaces a changed number as a whole', () => {
    expect(compareWords('Set to 2.4 bar', 'Set to 2.6 bar')).toEqual([
      { kind: 'unchanged', text: 'Set to' },
      { kind: 'removed', text: '2.4' },
      { kind: 'added', text: '2.6' },
      { kind: 'unchanged', text: 'bar' },
    ]);
  });

  it('shows a long rewritten text as one removal and one addition', () => {
    const segments = compareWords('old '.repeat(2000), 'new '.repeat(2000));

    expect(segments.map(segment => segment.kind)).toEqual(['removed', 'added']);
  });
});

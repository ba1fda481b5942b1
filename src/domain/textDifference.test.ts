import { compareWords } from './textDifference';

describe('compareWords', () => {
  it('replaces a changed number as a whole', () => {
    expect(compareWords('Set to 2.4 bar', 'Set to 2.6 bar')).toMatchObject([
      { kind: 'unchanged', text: 'Set to' },
      { kind: 'removed', text: '2.4' },
      { kind: 'added', text: '2.6' },
      { kind: 'unchanged', text: 'bar' },
    ]);
  });

  it('leaves a word unchanged when punctuation is added after it', () => {
    expect(compareWords('Replaced', 'Replaced, tested')).toMatchObject([
      { kind: 'unchanged', text: 'Replaced' },
      { kind: 'added', text: ', tested' },
    ]);
  });

  it('keeps the line break before an added line', () => {
    expect(compareWords('Fuse', 'Fuse\nRelay')[1]).toEqual({
      kind: 'added',
      separator: '\n',
      text: 'Relay',
    });
  });

  it('shows a long rewritten text as one removal and one addition', () => {
    const segments = compareWords('the old '.repeat(1000), 'the new '.repeat(1000));

    expect(segments.map(segment => segment.kind)).toEqual(['removed', 'added']);
  });
});

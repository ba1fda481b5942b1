import { createTextScorer, splitSearchWords } from './textSearch';

function calculateScore(searchText: string, text: string): number {
  return createTextScorer(searchText)(splitSearchWords(text));
}

describe('createTextScorer', () => {
  it.each([
    ['a missing letter', 'gearbx', 'Gearbox oil leak'],
    ['transposed letters', 'pmup', 'Bled the pump'],
    ['two typos in a long word', 'hidraulik', 'Hydraulic hose burst'],
    ['a typo in the record', 'temperature', 'High temprature alarm'],
    ['an unfinished word', 'conv', 'Converter fan noise'],
    ['an abbreviation in the record', 'generator bearing', 'Replaced gen brg'],
    ['an abbreviation in the search', 'gbx', 'Gearbox oil leak'],
    ['a word without its accent', 'sud-07', 'Süd-07'],
    ['a code without its hyphen', 'e104', 'E-104'],
    ['a code as the manufacturer prints it', '2:1', '2-1'],
    ['the number of a reference', '871', 'RPT-871'],
    ['most of the search terms', 'yaw brake squeal', 'Yaw brake pads worn'],
  ])('matches %s', (_description, searchText, text) => {
    expect(calculateScore(searchText, text)).toBeGreaterThan(0);
  });

  it.each([
    ['an unrelated word', 'blade', 'Gearbox oil leak'],
    ['a longer code', '10', '100070'],
    ['a neighbouring tag', 'T-07', 'T-08'],
    ['only one of two search terms', 'oil filter', 'Gearbox oil leak'],
    ['punctuation', '(*', 'Gearbox oil leak'],
  ])('does not match %s', (_description, searchText, text) => {
    expect(calculateScore(searchText, text)).toBe(0);
  });

  it('ranks an exact word above a similar one', () => {
    expect(calculateScore('brake', 'Yaw brake')).toBeGreaterThan(calculateScore('brake', 'Broke'));
  });
});

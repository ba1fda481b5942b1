import { splitTurbineTag } from './splitTurbineTag';

it.each([
  ['T-07', undefined, 'T-07'],
  ['Süd-07', undefined, 'Süd-07'],
  ['Penmanshiel 01', 'Penmanshiel', '01'],
  ['North Ridge-B12', 'North Ridge', 'B12'],
  ['WTG000123', 'WTG', '000123'],
  ['Lighthouse', undefined, 'Lighthouse'],
])('splits %s into prefix %s and identifier %s', (tag, prefix, identifier) => {
  expect(splitTurbineTag(tag)).toEqual({ prefix, identifier });
});

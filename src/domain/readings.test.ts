import {
  describeReadingRange,
  formatLimits,
  formatReadingValue,
  isOutOfRange,
  parseReading,
} from './readings';

describe('parseReading', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['1,500', 1.5],
    [' -12 ', -12],
    ['−3,2', -3.2],
    [',5', 0.5],
    ['2.', 2],
    ['0', 0],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseReading(text)).toBe(expectedValue);
  });

  it.each(['', '-', '1 500', '1.500,5', '1,2,3', '1e3', '0x10', '2 bar', '9999999999999'])(
    'rejects "%s"',
    text => {
      expect(parseReading(text)).toBeUndefined();
    },
  );

  it.each([0, -40, 2.4, 0.00000025, 1e12])('reads back the formatted value %d', value => {
    expect(parseReading(formatReadingValue(value))).toBe(value);
  });
});

it.each([
  [1.8, { minimum: 1.8, maximum: 3.5 }, false],
  [3.5, { minimum: 1.8, maximum: 3.5 }, false],
  [3.51, { minimum: 1.8, maximum: 3.5 }, true],
  [-1, { minimum: 0 }, true],
  [1, { maximum: 0 }, true],
  [1000, {}, false],
])('compares %d with the limits %j', (value, limits, expected) => {
  expect(isOutOfRange(value, { unit: 'bar', ...limits })).toBe(expected);
});

it.each([
  [{ minimum: 0, maximum: 3.5 }, '0 to 3.5'],
  [{ minimum: 0 }, 'at least 0'],
  [{ maximum: 80 }, 'at most 80'],
  [{}, undefined],
])('formats the limits %j', (limits, expectedText) => {
  expect(formatLimits({ unit: 'bar', ...limits })).toBe(expectedText);
});

it.each([
  [2, { minimum: 0, maximum: 3.5 }, 'Within 0 to 3.5'],
  [4, { minimum: 0, maximum: 3.5 }, 'Outside 0 to 3.5'],
  [25, { minimum: 25 }, 'At least 25'],
  [24, { minimum: 25 }, 'Below 25'],
  [10, { maximum: 10 }, 'At most 10'],
  [11, { maximum: 10 }, 'Above 10'],
])('describes %d against the limits %j', (value, limits, expectedText) => {
  expect(describeReadingRange(value, { unit: 'bar', ...limits })).toBe(expectedText);
});

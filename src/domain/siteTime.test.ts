import {
  addMonths,
  DAY_MS,
  describeTimezone,
  formatDateTime,
  formatDueDate,
  formatDuration,
  formatEventTime,
  formatLongDate,
  formatTimeAgo,
  getSiteDate,
  getSiteTime,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  parseSiteDateTime,
} from './siteTime';

const LONDON = 'Europe/London';
const NOW = '2027-01-12T09:41:00Z';

afterEach(() => jest.restoreAllMocks());

describe('instants', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-11'],
    ['Pacific/Auckland', '2027-01-12'],
  ])('takes the date in %s', (timezone, expectedDate) => {
    expect(getSiteDate('2027-01-12T03:00:00Z', timezone)).toBe(expectedDate);
  });

  it.each([
    ['2026-03-29T00:59:00Z', '00:59'],
    ['2026-03-29T01:00:00Z', '02:00'],
    ['2026-10-25T00:59:00Z', '01:59'],
    ['2026-10-25T01:00:00Z', '01:00'],
  ])('shows %s as %s at a daylight-saving change', (instant, expectedTime) => {
    expect(getSiteTime(instant, LONDON)).toBe(expectedTime);
  });

  it.each([
    ['an ordinary time', '2026-07-01', '08:30', '2026-07-01T13:30:00.000Z'],
    ['a skipped time', '2026-03-08', '02:30', '2026-03-08T08:30:00.000Z'],
    ['a repeated time', '2026-11-01', '01:30', '2026-11-01T06:30:00.000Z'],
  ])('parses %s in the site timezone', (_name, date, time, expectedInstant) => {
    expect(parseSiteDateTime(date, time, 'America/Chicago')).toBe(expectedInstant);
  });

  it.each([
    ['2027-01-12T08:30:00Z', 'Today 08:30'],
    ['2027-01-11T23:59:00Z', 'Yesterday 23:59'],
    ['2027-01-03T08:30:00Z', '3 Jan 08:30'],
    ['2026-07-14T08:30:00Z', '14 Jul 2026 09:30'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatDateTime(instant, LONDON, NOW)).toBe(expectedText);
  });

  it("omits today's date from an event time", () => {
    expect(formatEventTime('2027-01-12T07:20:00Z', LONDON, NOW)).toBe('07:20');
  });

  it('shares Intl lookups between the instants of one week', () => {
    const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

    for (let minuteIndex = 0; minuteIndex < 1000; minuteIndex += 1) {
      getSiteTime(Date.parse(NOW) + minuteIndex * MINUTE_MS, 'Europe/Oslo');
    }

    expect(formatToParts).toHaveBeenCalledTimes(2);
  });
});

describe('calendar dates', () => {
  it.each([
    ['2027-01-12', 'Due today'],
    ['2027-01-13', 'Due tomorrow'],
    ['2027-01-14', 'Due Thursday'],
    ['2027-01-19', 'Due 19 Jan'],
    ['2027-01-11', 'Due yesterday'],
    ['2026-12-30', 'Due 30 Dec 2026'],
  ])('formats the due date %s as "%s"', (dueDate, expectedText) => {
    expect(formatDueDate(dueDate, '2027-01-12')).toBe(expectedText);
  });

  it('formats a long date', () => {
    expect(formatLongDate('2027-01-12')).toBe('Tuesday 12 January');
  });

  it('starts the week of a Sunday on the preceding Monday', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });

  it('clamps to the end of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('durations', () => {
  it.each([
    [-MINUTE_MS, '0 min'],
    [35 * MINUTE_MS, '35 min'],
    [2 * HOUR_MS, '2 h'],
    [72 * MINUTE_MS, '1 h 12 min'],
  ])('formats %d ms as "%s"', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });

  it.each([
    [59_000, 'just now'],
    [18 * MINUTE_MS, '18 min ago'],
    [3.9 * HOUR_MS, '3 h ago'],
    [2.5 * DAY_MS, '2 days ago'],
  ])('describes %d ms in the past as "%s"', (elapsedMs, expectedText) => {
    expect(formatTimeAgo(Date.parse(NOW) - elapsedMs, NOW)).toBe(expectedText);
  });
});

describe('describeTimezone on a phone in UTC', () => {
  beforeEach(() => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  });

  it('names a site timezone with another offset', () => {
    expect(describeTimezone('America/Los_Angeles', NOW)).toBe('Los Angeles time');
  });

  it('names nothing when the offsets are equal', () => {
    expect(describeTimezone(LONDON, NOW)).toBeUndefined();
  });
});

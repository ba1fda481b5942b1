import type { ReadingLimits } from '../../api/generated';
import { calculateChartLayout, sortByRelevance } from './readingChart';

function createSeries(values: number[], limits: Omit<ReadingLimits, 'unit'> = {}) {
  const points = values.map((value, index) => ({
    value,
    inspection_id: String(index),
    recorded_at: `2026-03-0${index + 1}T08:00:00Z`,
  }));
  return {
    template_id: 'template',
    item_key: 'oil',
    text: 'Oil',
    limits: { unit: 'bar', ...limits },
    points,
  };
}

describe('calculateChartLayout', () => {
  it('extends the plot to a reading beyond a limit', () => {
    expect(calculateChartLayout(createSeries([3, 0], { minimum: 2, maximum: 4 }))).toMatchObject({
      bandTop: 0,
      bandBottom: 0.5,
      points: [
        { x: 0, y: 0.25, isWithinLimits: true },
        { x: 1, y: 1, isWithinLimits: false },
      ],
    });
  });

  it('centres a single reading that has no limits', () => {
    expect(calculateChartLayout(createSeries([7])).points).toMatchObject([{ x: 0.5, y: 0.5 }]);
  });
});

describe('sortByRelevance', () => {
  it('orders failing, drifting and then steady readings', () => {
    const steadySeries = createSeries([2, 2], { maximum: 4 });
    const driftingSeries = createSeries([2, 3], { maximum: 4 });
    const failingSeries = createSeries([5], { maximum: 4 });

    expect(sortByRelevance([steadySeries, driftingSeries, failingSeries])).toEqual([
      failingSeries,
      driftingSeries,
      steadySeries,
    ]);
  });
});

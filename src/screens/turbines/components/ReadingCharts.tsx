import { useState } from 'react';

import { getSeriesKey, type PlottedSeries } from '../../../domain/turbineStatistics';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { sortByRelevance } from '../readingChart';
import { ReadingCard } from './ReadingCard';

const COLLAPSED_CHART_COUNT = 1;

interface Props {
  series: readonly PlottedSeries[];
  siteId: string;
}

/** A service checklist has many readings, so all but the most relevant start collapsed. */
export function ReadingCharts({ series, siteId }: Props) {
  const timezone = useSiteTimezone(siteId);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (series.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title="Readings"
        count={series.length}
        action={series.length > COLLAPSED_CHART_COUNT ? toggleAction : undefined}
      />
      {sortByRelevance(series)
        .slice(0, isExpanded ? undefined : COLLAPSED_CHART_COUNT)
        .map(readings => (
          <ReadingCard key={getSeriesKey(readings)} series={readings} timezone={timezone} />
        ))}
    </>
  );
}

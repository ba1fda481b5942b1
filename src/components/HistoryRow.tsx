import { StyleSheet } from 'react-native';

import type { HistoryItem } from '../api/generated';
import { formatSiteDate } from '../domain/siteTime';
import { useNow } from '../hooks/useClock';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useCachedRecord } from '../hooks/useRecords';
import { usePerson, useSiteTimezone } from '../hooks/useReferenceData';
import { formatErrorCodeList, getHistoryAppearance, getHistoryTitle } from './historyPresentation';
import { SyncStateIndicator } from './SyncStateIndicator';
import { AppText } from './ui/AppText';
import { Badge } from './ui/Badge';
import { CardRow } from './ui/CardRow';
import { TurbineTag } from './ui/TurbineTag';

interface Props {
  item: HistoryItem;
  /** Shows who wrote the record in place of a report's solution. */
  showsAuthor?: boolean;
}

/** A report, inspection or task in a list. Pressing it opens the record. */
export function HistoryRow({ item, showsAuthor = false }: Props) {
  const openRecord = useOpenRecord();
  const now = useNow();
  const timezone = useSiteTimezone(item.site_id);
  const turbine = useCachedRecord('turbine', item.turbine_id);
  const syncState = useCachedRecord(item.type, item.id)?.syncState;
  const author = usePerson(item.user_id);
  const details = [
    item.reference_number,
    formatErrorCodeList(item.error_codes),
    formatSiteDate(item.occurred_at, timezone, now),
  ];

  return (
    <CardRow
      leading={turbine && <TurbineTag tag={turbine.tag} />}
      title={getHistoryTitle(item)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openRecord(item)}
    >
      {!showsAuthor && item.type === 'report' && item.title !== '' && (
        <AppText variant="secondary" color="text" numberOfLines={2} style={styles.solution}>
          {item.summary}
        </AppText>
      )}
      <Badge {...getHistoryAppearance(item)} />
      <SyncStateIndicator syncState={syncState} />
      {showsAuthor && (
        <AppText variant="secondary" color="text">
          {author?.display_name}
        </AppText>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  solution: { width: '100%' },
});

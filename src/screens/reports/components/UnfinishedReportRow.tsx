import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import type { UnfinishedReport } from '../../../domain/reportDrafts';
import { formatTimeAgo } from '../../../domain/siteTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useCachedRecord } from '../../../hooks/useRecords';
import { submissionStatusAppearances, type Appearance } from '../../../theme/appearances';

const KIND_APPEARANCES: Record<UnfinishedReport['kind'], Appearance> = {
  draft: submissionStatusAppearances.draft,
  unsaved: { label: 'On this phone', icon: Smartphone, tone: 'primary' },
  amendment: { label: 'Unsent amendment', icon: Smartphone, tone: 'warning' },
};

interface Props {
  report: UnfinishedReport;
}

export function UnfinishedReportRow({ report: { reportId, kind, values, savedAt } }: Props) {
  const navigation = useAppNavigation();
  const now = useNow();
  const turbine = useCachedRecord('turbine', values.turbine_id);
  const syncState = useCachedRecord('report', reportId)?.syncState;

  return (
    <CardRow
      leading={turbine ? <TurbineTag tag={turbine.tag} /> : <IconTile large icon={FileText} />}
      title={
        values.problem || values.solution || values.error_codes.join(', ') || 'Untitled report'
      }
      onPress={() => navigation.push('ReportEditor', { reportId })}
    >
      <Badge {...KIND_APPEARANCES[kind]} />
      <AppText variant="secondary">{formatTimeAgo(savedAt, now)}</AppText>
      <SyncStateIndicator syncState={syncState} />
    </CardRow>
  );
}

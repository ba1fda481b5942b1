import History from 'lucide-react-native/icons/history';

import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { Badge } from '../../../components/ui/Badge';
import { Inline } from '../../../components/ui/Inline';
import type { LocalReport } from '../../../redux/records/types';
import { reviewDecisionAppearances, submissionStatusAppearances } from '../../../theme/appearances';

interface Props {
  report: LocalReport;
}

export function ReportBadges({ report }: Props) {
  return (
    <Inline>
      {report.syncState === 'failed' ? (
        <SyncStateIndicator syncState="failed" />
      ) : (
        <Badge {...submissionStatusAppearances[report.status]} />
      )}
      {report.revision > 1 && <Badge icon={History} tone="primary" label="Amended" />}
      {report.review && <Badge {...reviewDecisionAppearances[report.review.decision]} />}
    </Inline>
  );
}

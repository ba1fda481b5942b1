import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentGallery } from '../../../components/attachments/AttachmentGallery';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { formatReading } from '../../../domain/readings';
import type { LocalInspection } from '../../../redux/records/types';
import { itemResultAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';
import { AnsweredBy } from '../components/AnsweredBy';
import { RangeBadge } from '../components/RangeBadge';
import type { ResultRow } from './detailRows';

interface Props {
  inspection: LocalInspection;
  row: ResultRow;
  /** The follow-ups of a failed item. */
  children?: ReactNode;
}

export function ResultCard({ inspection, row, children }: Props) {
  const { item, itemResult } = row;
  const isFailure = row.kind === 'failure';
  return (
    <Card accessibilityLabel={item.text}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          {isFailure && <AppText variant="secondary">{row.sectionTitle}</AppText>}
          <AppText variant={isFailure ? 'cardTitle' : 'bodyStrong'}>{item.text}</AppText>
          {itemResult && itemResult.answered_by !== inspection.inspector_id && (
            <AnsweredBy userId={itemResult.answered_by} />
          )}
        </View>
        {itemResult?.result ? (
          <Badge {...itemResultAppearances[itemResult.result]} />
        ) : (
          <Badge icon={CircleDashed} label="No answer" />
        )}
      </View>
      {item.reading && itemResult?.reading !== undefined && (
        <Inline>
          <AppText variant="barTitle">
            {formatReading(itemResult.reading, item.reading.unit)}
          </AppText>
          <RangeBadge value={itemResult.reading} limits={item.reading} />
        </Inline>
      )}
      {itemResult?.note ? <AppText selectable>{itemResult.note}</AppText> : null}
      {itemResult && (
        <AttachmentGallery
          key={itemResult.id}
          owner={{ type: 'inspection_item', id: itemResult.id, recordId: inspection.id }}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

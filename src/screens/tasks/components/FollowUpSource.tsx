import ClipboardX from 'lucide-react-native/icons/clipboard-x';

import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSourceFinding } from '../useSourceFinding';

interface Props {
  inspectionId: string;
  /** The key of the failed item in that inspection. */
  itemKey: string;
}

export function FollowUpSource({ inspectionId, itemKey }: Props) {
  const navigation = useAppNavigation();
  const { finding } = useSourceFinding(inspectionId, itemKey);
  return (
    <CardRow
      leading={<IconTile icon={ClipboardX} tone="danger" />}
      title={`Follow-up of ${finding?.inspectionLabel ?? 'an inspection'}`}
      subtitle={finding && `Failed: ${finding.itemText}`}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId })}
    />
  );
}

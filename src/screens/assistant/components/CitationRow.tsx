import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { HistoryItem } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { historyTypeAppearances } from '../../../theme/appearances';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/metrics';

interface Props {
  citation: HistoryItem;
}

/** A record that an answer drew on, which opens it. */
export function CitationRow({ citation }: Props) {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const description = citation.type === 'report' ? citation.summary : citation.title;

  return (
    <Touchable
      aria-label={`${citation.reference_number}, ${description}`}
      onPress={() => openRecord(citation)}
      style={styles.row}
    >
      <Icon
        icon={historyTypeAppearances[citation.type].icon}
        color="primary"
        size={sizes.iconMedium}
      />
      <AppText variant="label" color="primary">
        {citation.reference_number}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={styles.description}>
        {description}
      </AppText>
      <Icon icon={ChevronRight} color="primary" size={sizes.iconMedium} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryFill,
  },
  description: { flex: 1 },
}));

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssistantMessage } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { TextLink } from '../../../components/ui/TextLink';
import { formatCount } from '../../../domain/formatCount';
import { sizes, spacing } from '../../../theme/metrics';
import { AnswerText } from './AnswerText';
import { CitationRow } from './CitationRow';

const COLLAPSED_CITATION_COUNT = 3;

interface Props {
  answer: AssistantMessage;
}

/** Memoised, because each keystroke in the input renders the conversation. */
export const AnswerCard = memo(function AnswerCard({ answer }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const citations = isExpanded
    ? answer.citations
    : answer.citations.slice(0, COLLAPSED_CITATION_COUNT);
  const hiddenCount = answer.citations.length - citations.length;

  return (
    <Card>
      <AnswerText text={answer.text} />
      {citations.length > 0 && (
        <View style={styles.citations}>
          {citations.map(citation => (
            <CitationRow key={citation.id} citation={citation} />
          ))}
          {hiddenCount > 0 && (
            <TextLink
              label={formatCount(hiddenCount, 'more record', 'more records')}
              onPress={() => setIsExpanded(true)}
              style={styles.expander}
            />
          )}
        </View>
      )}
      <View style={styles.disclaimer}>
        <Icon icon={TriangleAlert} color="textSecondary" size={sizes.iconMedium} />
        <AppText variant="secondary" style={styles.disclaimerText}>
          {answer.disclaimer}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  citations: { gap: spacing.sm },
  expander: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  disclaimer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disclaimerText: { flex: 1 },
});

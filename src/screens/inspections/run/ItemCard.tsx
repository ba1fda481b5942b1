import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { memo } from 'react';
import { View } from 'react-native';
import type { ChecklistItem, ItemResult } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ChoiceGroup } from '../../../components/ui/ChoiceGroup';
import { IconButton } from '../../../components/ui/IconButton';
import { useAttachments } from '../../../hooks/useAttachments';
import { useServices } from '../../../services/ServicesContext';
import { itemResultAppearances, listAppearanceOptions } from '../../../theme/appearances';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import { AnsweredBy } from '../components/AnsweredBy';
import { applyResultTap } from './answer';
import { FindingFields } from './FindingFields';
import { ReadingField } from './ReadingField';
import { useRunValue, type RunProps } from './useRunValue';

const RESULT_OPTIONS = listAppearanceOptions(itemResultAppearances);

interface Props extends RunProps {
  item: ChecklistItem;
}

/**
 * One checklist item. FlashList recycles it, so it holds no state, and its inputs are keyed by
 * item so that focus never carries over to another.
 */
export const ItemCard = memo(function ItemCard({ store, item }: Props) {
  const styles = useStyles();
  const { clock } = useServices();
  const answer = useRunValue(store, () => store.getAnswer(item.key));
  const errorCode = useRunValue(store, () => store.getVisibleError(item));
  const isTarget = useRunValue(store, () => store.targetKey === item.key);
  const attachmentCount = useAttachments({
    type: 'inspection_item',
    id: answer?.id ?? '',
    recordId: store.inspection.id,
  }).length;
  const showsFinding =
    answer && (answer.isFindingOpen || answer.result === 'fail' || attachmentCount > 0);

  function chooseResult(tappedResult: ItemResult) {
    store.updateAnswer(item.key, current =>
      applyResultTap(current, item, tappedResult, clock.now()),
    );
  }

  return (
    <Card
      accessibilityLabel={item.text}
      style={[isTarget && styles.target, errorCode && styles.invalid]}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">{item.text}</AppText>
          {!item.required && <AppText variant="secondary">Optional</AppText>}
          {answer?.colleagueId && <AnsweredBy userId={answer.colleagueId} />}
        </View>
        {!showsFinding && (
          <View style={styles.noteButton}>
            <IconButton
              variant="plain"
              icon={MessageSquarePlus}
              label="Add a note or photo"
              onPress={() => store.openFinding(item.key)}
            />
          </View>
        )}
      </View>
      {item.reading && (
        <ReadingField
          key={`reading:${item.key}`}
          store={store}
          itemKey={item.key}
          limits={item.reading}
          text={answer?.readingText ?? ''}
        />
      )}
      <ChoiceGroup
        hideLabel
        label={`Result for ${item.text}`}
        options={RESULT_OPTIONS}
        value={answer?.result}
        error={errorCode === 'result_required' ? 'This item needs an answer' : undefined}
        onChange={chooseResult}
      />
      {showsFinding && (
        <FindingFields
          key={`finding:${item.key}`}
          store={store}
          itemKey={item.key}
          answer={answer}
          isNoteMissing={errorCode === 'note_required'}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row' },
  // The title's width does not depend on the button, so the row does not reflow under a finger.
  titles: { flex: 1, paddingRight: spacing.xxl + spacing.sm },
  noteButton: { position: 'absolute', top: -spacing.md - 2, right: -spacing.md },
  target: { boxShadow: `0px 0px 0px 2px ${colors.primary}` },
  invalid: { boxShadow: `0px 0px 0px 2px ${colors.danger}` },
}));

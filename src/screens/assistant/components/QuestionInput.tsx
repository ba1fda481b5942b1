import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { IconButton } from '../../../components/ui/IconButton';
import { useBottomInset } from '../../../components/ui/pageInsets';
import { TextField } from '../../../components/ui/TextField';
import { useIsKeyboardVisible } from '../../../components/ui/useIsKeyboardVisible';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { opacities, spacing } from '../../../theme/metrics';

const MAX_QUESTION_LENGTH = 1000;

interface Props {
  text: string;
  placeholder: string;
  /** Questions that one tap sends. */
  suggestions: string[];
  /** Blocks sending, but not typing, while an answer is on its way. */
  isWaiting: boolean;
  onChangeText: (text: string) => void;
  onSend: (question: string) => void;
}

export function QuestionInput({
  text,
  placeholder,
  suggestions,
  isWaiting,
  onChangeText,
  onSend,
}: Props) {
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();
  const canSend = isOnline && !isWaiting;

  function sendText() {
    if (canSend && text.trim() !== '') {
      onSend(text.trim());
      onChangeText('');
    }
  }

  return (
    <View style={{ paddingBottom: spacing.md + (isKeyboardVisible ? 0 : bottomInset) }}>
      {isOnline ? (
        // The key returns the row to its start when the first suggestion changes.
        <ChipRow key={suggestions[0]}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              disabled={isWaiting}
              onPress={() => onSend(suggestion)}
            />
          ))}
        </ChipRow>
      ) : (
        <View style={styles.offlineNotice}>
          <Banner tone="warning" icon={CloudOff} message="Assistant needs a connection" />
        </View>
      )}
      <View style={styles.inputRow}>
        <View aria-disabled={!isOnline} style={[styles.field, !isOnline && styles.disabledField]}>
          <TextField
            hideLabel
            label="Question"
            placeholder={placeholder}
            value={text}
            editable={isOnline}
            maxLength={MAX_QUESTION_LENGTH}
            returnKeyType="send"
            onChangeText={onChangeText}
            onSubmitEditing={sendText}
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send question"
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offlineNotice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
  disabledField: { opacity: opacities.disabled },
});

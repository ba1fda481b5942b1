import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ReadingLimits } from '../../../api/generated';
import { IconButton } from '../../../components/ui/IconButton';
import { Inline } from '../../../components/ui/Inline';
import { TextField } from '../../../components/ui/TextField';
import {
  INVALID_READING_MESSAGE,
  isInvalidReadingText,
  parseReading,
} from '../../../domain/readings';
import { spacing } from '../../../theme/metrics';
import { fonts, typography } from '../../../theme/typography';
import { RangeBadge } from '../components/RangeBadge';
import { applyReadingText } from './answer';
import { PreviousReading } from './PreviousReading';
import type { RunProps } from './useRunValue';

const MAX_READING_LENGTH = 24;

interface Props extends RunProps {
  itemKey: string;
  limits: ReadingLimits;
  text: string;
}

export function ReadingField({ store, itemKey, limits, text }: Props) {
  // A lone minus sign or comma is not an error while the number is still being typed.
  const [isFocused, setIsFocused] = useState(false);

  function changeText(readingText: string) {
    store.updateAnswer(itemKey, answer => applyReadingText(answer, readingText, limits));
  }

  return (
    <View style={styles.field}>
      <Inline>
        <View style={styles.inputColumn}>
          <TextField
            hideLabel
            label="Reading"
            placeholder="Reading"
            keyboardType="numeric"
            returnKeyType="done"
            maxLength={MAX_READING_LENGTH}
            suffix={limits.unit}
            value={text}
            error={!isFocused && isInvalidReadingText(text) ? INVALID_READING_MESSAGE : undefined}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={text !== '' && styles.value}
            trailing={
              // The iOS numeric keypad has no minus sign.
              Platform.OS === 'ios' &&
              isFocused && (
                <IconButton
                  variant="plain"
                  icon={Diff}
                  label="Change sign"
                  onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
                />
              )
            }
          />
        </View>
        <RangeBadge value={parseReading(text)} limits={limits} />
      </Inline>
      <PreviousReading
        turbineId={store.inspection.turbine_id}
        templateId={store.template.template_id}
        itemKey={itemKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inputColumn: { flexGrow: 1, flexBasis: 150 },
  value: { fontFamily: fonts.bold, fontSize: typography.barTitle.fontSize },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { ChecklistItem, ChecklistSection } from '../../../api/generated';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { spacing } from '../../../theme/metrics';
import { itemFormSchema, toChecklistItem, toItemFormValues } from '../itemForm';
import { MAX_ITEM_TEXT_LENGTH, MAX_UNIT_LENGTH } from '../templateValidation';
import { EditSheet } from './EditSheet';

// The numeric keypad has a minus sign only on Android.
const LIMIT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  visible: boolean;
  /** A new item has empty text. */
  item: ChecklistItem;
  sectionIndex: number;
  sections: readonly ChecklistSection[];
  onSave: (sectionIndex: number, item: ChecklistItem) => void;
  onClose: () => void;
}

export function ItemSheet({ visible, item, sectionIndex, sections, onSave, onClose }: Props) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toItemFormValues(item, sectionIndex),
  });
  const { field: required } = useController({ control, name: 'required' });
  const { field: hasReading } = useController({ control, name: 'hasReading' });
  const isNew = item.text === '';

  const submitForm = handleSubmit(values => {
    onSave(Number(values.sectionIndex), toChecklistItem(item.key, values));
    onClose();
  });

  return (
    <EditSheet
      visible={visible}
      title={isNew ? 'New item' : 'Edit item'}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="What to check"
        placeholder="Such as Hoses free of leaks"
        maxLength={MAX_ITEM_TEXT_LENGTH}
        autoFocus={isNew}
        multiline
        minLineCount={2}
      />
      <View>
        <SwitchRow
          title="Required"
          subtitle="Must be answered before submitting"
          value={required.value}
          onChange={required.onChange}
        />
        <SwitchRow
          title="Ask for a reading"
          subtitle="A value outside the limits selects Fail"
          value={hasReading.value}
          onChange={hasReading.onChange}
        />
      </View>
      {hasReading.value && (
        <View style={styles.limits}>
          <View style={styles.limit}>
            <FormTextField
              control={control}
              name="minimum"
              label="Minimum"
              keyboardType={LIMIT_KEYBOARD}
            />
          </View>
          <View style={styles.limit}>
            <FormTextField
              control={control}
              name="maximum"
              label="Maximum"
              keyboardType={LIMIT_KEYBOARD}
            />
          </View>
        </View>
      )}
      {hasReading.value && (
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="Such as bar or mm"
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!isNew && sections.length > 1 && (
        <FormSelectField
          control={control}
          name="sectionIndex"
          label="Section"
          options={sections.map((section, index) => ({
            value: String(index),
            label: section.title,
          }))}
        />
      )}
    </EditSheet>
  );
}

const styles = StyleSheet.create({
  limits: { flexDirection: 'row', gap: spacing.sm },
  limit: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Button } from './Button';
import { needsSearch, type Option } from './option';
import { OptionList } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface Props<Value extends string> extends SheetProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Called on every toggle, so dismissing the sheet loses nothing. */
  onChange: (values: Value[]) => void;
}

/** Chooses any number of options. A long list gets a search field. */
export function MultiOptionSheet<Value extends string>({
  options,
  values,
  onChange,
  ...sheetProps
}: Props<Value>) {
  const hasSelection = values.length > 0;

  function toggleValue(toggledValue: Value) {
    onChange(
      values.includes(toggledValue)
        ? values.filter(value => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <Sheet
      {...sheetProps}
      scrollable={false}
      fullHeight={needsSearch(options)}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={hasSelection ? 'Clear' : 'Select all'}
            onPress={() => onChange(hasSelection ? [] : options.map(option => option.value))}
            style={styles.action}
          />
          <Button label="Done" onPress={sheetProps.onClose} style={styles.action} />
        </View>
      }
    >
      <OptionList
        options={options}
        selectedValues={new Set(values)}
        optionRole="checkbox"
        onPress={toggleValue}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

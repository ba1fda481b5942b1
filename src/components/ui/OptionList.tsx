import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { filterOptions, needsSearch, type Option } from './option';
import { SearchField } from './SearchField';

const SELECTION_ICONS = {
  radio: { selected: Check, unselected: undefined },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  selectedValues: ReadonlySet<Value | undefined>;
  /** The accessibility role of each row. */
  optionRole: keyof typeof SELECTION_ICONS;
  onPress: (value: Value) => void;
}

/** The virtualised, searchable content of the option sheets. */
export function OptionList<Value extends string>({
  options,
  selectedValues,
  optionRole,
  onPress,
}: Props<Value>) {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = useMemo(() => filterOptions(options, searchText), [options, searchText]);

  function renderOption({ item: option }: { item: Option<Value> }) {
    const isSelected = selectedValues.has(option.value);
    const icon = SELECTION_ICONS[optionRole][isSelected ? 'selected' : 'unselected'];
    return (
      <ListRow
        role={optionRole}
        aria-label={option.label}
        accessibilityHint={option.description}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        tone={option.tone}
        trailing={icon ? <Icon icon={icon} color={isSelected ? 'primary' : 'inputBorder'} /> : null}
        onPress={() => onPress(option.value)}
      />
    );
  }

  return (
    <>
      {needsSearch(options) && (
        <View style={styles.content}>
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => option.value}
        renderItem={renderOption}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {options.length === 0
              ? 'Nothing to choose from yet.'
              : 'No matches. Try fewer letters.'}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  empty: { paddingVertical: spacing.xxl },
});

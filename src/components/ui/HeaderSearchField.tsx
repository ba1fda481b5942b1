import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { SearchField } from './SearchField';

/** A `SearchField` in a page's `header`, between the title and the filter chips. */
export function HeaderSearchField(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.container}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});

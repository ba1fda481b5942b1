import { StyleSheet, View } from 'react-native';

import type { HistoryResult } from '../hooks/useHistory';
import { spacing } from '../theme/metrics';
import { AppText } from './ui/AppText';
import { Banner } from './ui/Banner';
import { ListSkeleton } from './ui/ListSkeleton';

interface Props {
  history: HistoryResult;
}

/** The state of the page that a history list is waiting for. */
export function HistoryListFooter({ history }: Props) {
  const { status, items, isCacheOnly, hasNextPage, retry } = history;

  return (
    <View style={styles.footer}>
      {status === 'loading' && (
        <>
          <AppText variant="secondary" align="center">
            Looking for older records…
          </AppText>
          <ListSkeleton rowCount={items.length > 0 ? 1 : 4} />
        </>
      )}
      {status === 'offline' && hasNextPage && (
        <Banner tone="warning" message="Offline. Older records load when you have signal." />
      )}
      {status === 'error' && !isCacheOnly && (
        <Banner
          tone="warning"
          message="Older records didn’t load."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});

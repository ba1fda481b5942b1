import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

export interface ExchangeRow {
  key: string;
  question: string;
  response: ReactNode;
}

interface Props {
  /** Oldest first. */
  rows: ExchangeRow[];
  header: ReactNode;
}

/** Scrolls to the start of each new exchange, so that a long answer is read from its heading. */
export function ExchangeList({ rows, header }: Props) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const revealedKeyRef = useRef<string>(undefined);

  function revealLatestRow(key: string, offset: number) {
    if (key === rows.at(-1)?.key && key !== revealedKeyRef.current) {
      revealedKeyRef.current = key;
      scrollRef.current?.scrollTo({ y: offset - spacing.xs, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {header}
      {rows.map(({ key, question, response }) => (
        <View
          key={key}
          style={styles.exchange}
          onLayout={event => revealLatestRow(key, event.nativeEvent.layout.y)}
        >
          <View style={styles.question}>
            <AppText selectable color="onSolid">
              {question}
            </AppText>
          </View>
          {response}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  exchange: { gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));

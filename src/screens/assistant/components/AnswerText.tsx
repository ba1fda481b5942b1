import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { spacing } from '../../../theme/metrics';
import { parseAnswer } from '../conversation';

interface Props {
  text: string;
}

export function AnswerText({ text }: Props) {
  const { heading, paragraphs } = parseAnswer(text);
  return (
    <>
      {heading ? (
        <AppText role="heading" variant="cardTitle">
          {heading}
        </AppText>
      ) : null}
      {paragraphs.map((lines, paragraphIndex) => (
        <View key={paragraphIndex} style={styles.paragraph}>
          {lines.map((line, lineIndex) => (
            <View key={lineIndex} style={styles.line}>
              {line.isListItem && (
                <AppText aria-hidden color="primary">
                  •
                </AppText>
              )}
              <AppText selectable style={styles.text}>
                <AppText variant="bodyStrong">{line.label}</AppText>
                {line.text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});

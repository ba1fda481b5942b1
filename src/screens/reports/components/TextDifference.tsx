import { useMemo } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { compareWords } from '../../../domain/textDifference';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { fonts } from '../../../theme/typography';

interface Props {
  previousText: string;
  currentText: string;
}

/** Shows removed words struck through and added words in bold. */
export function TextDifference({ previousText, currentText }: Props) {
  const styles = useStyles();
  const segments = useMemo(
    () => compareWords(previousText, currentText),
    [previousText, currentText],
  );

  return (
    <AppText aria-label={`Was: ${previousText || 'empty'}. Now: ${currentText || 'empty'}`}>
      {segments.map((segment, index) => (
        <Text key={index}>
          {segment.separator}
          <Text style={styles[segment.kind]}>{segment.text}</Text>
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unchanged: {},
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerFill,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.success,
    backgroundColor: colors.successFill,
    fontFamily: fonts.bold,
  },
}));

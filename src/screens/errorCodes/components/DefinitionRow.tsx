import { View } from 'react-native';
import type { ErrorCodeDefinition } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { CardRow } from '../../../components/ui/CardRow';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

interface Props {
  definition: ErrorCodeDefinition;
  onPress: () => void;
}

export function DefinitionRow({ definition: { code, description }, onPress }: Props) {
  const styles = useStyles();
  return (
    <CardRow
      accessibilityLabel={`${code}, ${description}`}
      leading={
        <View style={styles.code}>
          <AppText variant="label" color="primary" align="center">
            {code}
          </AppText>
        </View>
      }
      title={description}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    minWidth: 64,
    maxWidth: '45%',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryFill,
  },
}));

import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

const STEPS = ['File', 'Columns', 'Preview'] as const;

interface Props {
  step: (typeof STEPS)[number];
}

export function StepIndicator({ step }: Props) {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="heading"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}: ${step}`}
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <AppText variant="secondary" color={index === stepIndex ? 'primary' : undefined}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
  reachedBar: { backgroundColor: colors.primary },
}));

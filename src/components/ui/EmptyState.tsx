import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { LabelledAction } from './TextLink';
import { TurbineShape } from './TurbineShape';

const ILLUSTRATION_SIZES = { regular: 136, compact: 88 };
/** In a shorter window, the regular illustration pushes the action under the tab bar. */
const MIN_REGULAR_HEIGHT = 700;

interface Props {
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  /** A symbol on the illustration's corner, in `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({ title, message, icon, tone = 'primary', action }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const illustrationSize = ILLUSTRATION_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.disc}>
          <Svg width={illustrationSize} height={illustrationSize} viewBox="0 0 136 136">
            <TurbineShape
              x={30}
              y={94}
              scale={0.22}
              rotorAngle={-35}
              color={colors.primary}
              opacity={0.36}
            />
            <TurbineShape x={70} y={60} scale={0.47} rotorAngle={14} color={colors.primary} />
          </Svg>
        </View>
        {icon && (
          <View style={[styles.symbol, isCompact && styles.compact]}>
            <Icon icon={icon} color={tone} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="barTitle" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} compact style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  compact: { padding: spacing.sm },
  illustration: { marginBottom: spacing.sm },
  disc: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.card,
  },
  symbol: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: 0,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
}));

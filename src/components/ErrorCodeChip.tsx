import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { isValidErrorCode } from '../domain/errorCodes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { Touchable } from './ui/Touchable';

interface Props {
  code: string;
  onRemove: () => void;
}

/** An entered code in `ErrorCodesField`. */
export function ErrorCodeChip({ code, onRemove }: Props) {
  const styles = useStyles();
  const tone = isValidErrorCode(code) ? 'primary' : 'danger';

  return (
    <Touchable aria-label={`Remove ${code}`} onPress={onRemove} style={styles.target}>
      <View style={[styles.chip, styles[tone]]}>
        <AppText variant="label" color={tone} numberOfLines={1} style={styles.code}>
          {code}
        </AppText>
        <Icon icon={X} color={tone} size={sizes.iconSmall} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primaryFill },
  danger: { backgroundColor: colors.dangerFill },
  code: { flexShrink: 1 },
}));

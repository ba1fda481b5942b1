import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  /** Without a name the avatar is the dashed "unassigned" outline. */
  name?: string;
  large?: boolean;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, large = false }: Props) {
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={name ?? 'Unassigned'}
      style={[styles.circle, name ? styles.filled : styles.outlined, large && styles.large]}
    >
      {name ? (
        <AppText
          variant={large ? 'barTitle' : 'badge'}
          color={large ? 'primary' : 'neutral'}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon icon={UserPlus} color="neutral" size={sizes.iconMedium} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.neutralFill },
  outlined: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  large: { width: sizes.mainAction, height: sizes.mainAction, backgroundColor: colors.primaryFill },
}));

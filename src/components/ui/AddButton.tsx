import Plus from 'lucide-react-native/icons/plus';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { useBottomInset } from './pageInsets';
import type { LabelledAction } from './TextLink';
import { Touchable } from './Touchable';

/** The floating square button. Pass it as a page's `addButton`, so the content scrolls clear. */
export function AddButton({ label, onPress }: LabelledAction) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Gradient kind="hero" borderRadius={radii.card} />
      <Icon icon={Plus} color="onHero" size={sizes.iconLarge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    // The ring separates the button from a hero card that scrolls under it.
    boxShadow: `0px 0px 0px 2px ${colors.page}, ${shadows.raised}`,
  },
}));

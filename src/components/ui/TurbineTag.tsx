import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from './AppText';
import { splitTurbineTag } from './splitTurbineTag';

interface Props {
  tag: string;
}

/** The tile that leads a row. "Penmanshiel 01" shows as a small name above a large number. */
export function TurbineTag({ tag }: Props) {
  const styles = useStyles();
  const { prefix, identifier } = splitTurbineTag(tag);
  return (
    <View accessible aria-label={tag} style={styles.tile}>
      {prefix ? (
        <AppText
          variant="caption"
          color="primary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={fontScaleLimits.fixed}
        >
          {prefix}
        </AppText>
      ) : null}
      <AppText
        variant={prefix ? 'section' : 'cardTitle'}
        color="primary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {identifier}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: sizes.turbineTag,
    maxWidth: sizes.turbineTag * 1.6,
    minHeight: sizes.turbineTag,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.iconButton,
    backgroundColor: colors.primaryFill,
  },
}));

import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { fontScaleLimits } from '../../theme/typography';
import type { MenuAction } from './ActionMenu';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';
import { useActionAfterClose } from './useActionAfterClose';

/** At the default text size. Larger text gets one column, so that no label breaks mid-word. */
const MIN_TILE_WIDTH = 112;

interface Props extends SheetProps {
  actions: readonly MenuAction[];
}

/** The grid of large tiles that the add button opens. */
export function TileSheet({ actions, ...sheetProps }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, fontScaleLimits.content);
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={runPendingAction}>
      <View style={styles.grid}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            disabled={action.disabled}
            onPress={() => closeWithAction(action.onPress)}
            style={[styles.tile, { minWidth }]}
          >
            <IconTile large icon={action.icon} tone={action.tone} />
            <View>
              <AppText variant="cardTitle">{action.label}</AppText>
              {action.description ? (
                <AppText variant="secondary">{action.description}</AppText>
              ) : null}
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
}));

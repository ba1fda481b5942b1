import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { formatFileSize } from '../../domain/attachments';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { attachmentKindAppearances, uploadStateAppearances } from '../../theme/appearances';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { getToneFill } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { describeUploadStatus } from './describeUploadStatus';
import { PhotoThumbnail } from './PhotoThumbnail';

const TILE_SIZE = 75;

interface Props {
  item: AttachmentItem;
  /** The position among its owner's photos and videos, from 0. */
  index: number;
  onPress: () => void;
}

/** A photo or video, marked until the server has it. */
export function MediaTile({ item, index, onPress }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const { icon, tone } = uploadStateAppearances[item.status];
  const name = `${attachmentKindAppearances[item.kind].label} ${index + 1}`;
  return (
    <Touchable
      aria-label={`${name}, ${describeUploadStatus(item)}`}
      onPress={onPress}
      style={styles.tile}
    >
      {item.kind === 'photo' ? (
        <PhotoThumbnail item={item} />
      ) : (
        <>
          <Gradient kind="hero" />
          <Icon icon={Play} color="onHero" />
          <AppText variant="caption" color="onHero" allowFontScaling={false}>
            {formatFileSize(item.sizeBytes)}
          </AppText>
        </>
      )}
      {item.status !== 'uploaded' && (
        <View style={[styles.status, { backgroundColor: getToneFill(theme, tone) }]}>
          <Icon icon={icon} color={tone} size={sizes.iconSmall} />
        </View>
      )}
      {item.progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar fraction={item.progress} label={`Upload of ${name}`} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.neutralFill,
  },
  status: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  progress: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
}));

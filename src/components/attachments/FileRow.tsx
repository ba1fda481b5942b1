import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { toApiError } from '../../api/apiError';
import { describeError } from '../../api/errorMessages';
import { formatFileSize } from '../../domain/attachments';
import { useRuntime } from '../../hooks/useRuntime';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { useServices } from '../../services/ServicesContext';
import { loadOriginal } from '../../sync/uploads/attachmentFiles';
import { uploadStateAppearances } from '../../theme/appearances';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { useToast } from '../ui/useToast';
import { describeUploadStatus } from './describeUploadStatus';

interface Props {
  item: AttachmentItem;
  /** Adds the remove button. */
  onRemove?: () => void;
}

function describeOpenError(error: unknown): string {
  return toApiError(error).kind === 'unknown'
    ? 'No app on this phone can open this file.'
    : describeError(error);
}

/** A document, which opens in the system's viewer. */
export function FileRow({ item, onRemove }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const runtime = useRuntime();
  const { sharing } = useServices();
  const showToast = useToast();
  const [isOpening, setIsOpening] = useState(false);
  const downloadRef = useRef<AbortController>(null);
  // A slow download must not open its viewer over whatever the user has moved on to.
  useEffect(() => () => downloadRef.current?.abort(), []);

  async function openFile() {
    downloadRef.current = new AbortController();
    const { signal } = downloadRef.current;
    setIsOpening(true);
    try {
      const uri = await loadOriginal(runtime, item, { signal });
      await sharing.openFile({
        uri,
        name: item.fileName,
        mimeType: item.mimeType,
      });
    } catch (error) {
      if (!signal.aborted) {
        showToast(describeOpenError(error), { tone: 'danger' });
      }
    }
    setIsOpening(false);
  }

  const isUploaded = item.status === 'uploaded';
  const { icon, tone } = uploadStateAppearances[item.status];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${item.fileName}, ${describeUploadStatus(item)}`}
        aria-busy={isOpening}
        disabled={isOpening}
        onPress={openFile}
        style={styles.file}
      >
        {isUploaded ? <IconTile icon={FileText} /> : <IconTile icon={icon} tone={tone} />}
        <View style={styles.titles}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {item.fileName}
          </AppText>
          <AppText variant="secondary">
            {formatFileSize(item.sizeBytes)}
            {!isUploaded && ` · ${describeUploadStatus(item)}`}
          </AppText>
        </View>
        {isOpening && <ActivityIndicator color={colors.primary} />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon={Trash}
          label={`Remove ${item.fileName}`}
          variant="plain"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    padding: spacing.sm,
  },
  titles: { flex: 1 },
}));

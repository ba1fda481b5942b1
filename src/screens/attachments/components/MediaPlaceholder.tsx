import { ActivityIndicator } from 'react-native';
import { toApiError } from '../../../api/apiError';
import { describeError } from '../../../api/errorMessages';
import type { AttachmentKind } from '../../../api/generated';
import { ErrorState } from '../../../components/ui/ErrorState';
import { OfflineState } from '../../../components/ui/OfflineState';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  kind: AttachmentKind;
  /** Absent while the file is loading. */
  error?: unknown;
  onRetry: () => void;
}

/** Stands in for a photo or video that is loading or cannot be shown. */
export function MediaPlaceholder({ kind, error, onRetry }: Props) {
  const { colors } = useTheme();
  if (!error) {
    return <ActivityIndicator aria-label={`Loading ${kind}`} size="large" color={colors.onMedia} />;
  }
  switch (toApiError(error).kind) {
    case 'network':
      return <OfflineState message={`Connect to load this ${kind}.`} onRetry={onRetry} />;
    case 'unknown':
      return <ErrorState message={`This ${kind} could not be opened.`} onRetry={onRetry} />;
    default:
      return <ErrorState message={describeError(error)} onRetry={onRetry} />;
  }
}

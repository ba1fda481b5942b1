import { useState } from 'react';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { Banner } from '../../components/ui/Banner';
import { MAX_ATTACHMENT_COUNT } from '../../domain/attachments';
import { useAttachFiles } from '../../hooks/useAttachFiles';
import { useAttachments } from '../../hooks/useAttachments';
import { useWorkspace } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalFile } from '../../services/LocalFile';
import { useServices } from '../../services/ServicesContext';
import { CaptureReview } from './components/CaptureReview';
import { Viewfinder } from './components/Viewfinder';

/** Adds photos or videos from the camera or the library, and shows the last one for review. */
export function CaptureScreen({ route, navigation }: ScreenProps<'Capture'>) {
  const { owner, mode } = route.params;
  const { filePicker, systemLinks } = useServices();
  const { uploads } = useWorkspace();
  const showError = useErrorToast();
  const items = useAttachments(owner);
  const { attachFiles, errorMessage } = useAttachFiles(owner, mode);
  const [reviewedId, setReviewedId] = useState<string>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const remainingCount = MAX_ATTACHMENT_COUNT - items.length;

  async function attachAndReview(getFiles: () => Promise<LocalFile[]>) {
    setIsLibraryDenied(false);
    setReviewedId((await attachFiles(getFiles)).at(-1));
  }

  async function pickFromLibrary() {
    const result = await filePicker.pickMedia({ kind: mode, maxCount: remainingCount });
    setIsLibraryDenied(result.status === 'denied');
    return result.status === 'picked' ? result.files : [];
  }

  const subtitle = `${items.length} of ${MAX_ATTACHMENT_COUNT} attachments`;
  const banners = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isLibraryDenied && (
        <Banner
          tone="warning"
          message="Photo library access is off."
          action={{ label: 'Allow in Settings', onPress: () => systemLinks.openSettings() }}
        />
      )}
    </>
  );

  const reviewedItem = items.find(item => item.id === reviewedId);
  return reviewedItem ? (
    <CaptureReview
      item={reviewedItem}
      subtitle={subtitle}
      banners={banners}
      canAddAnother={remainingCount > 0}
      onRetake={() => uploads.discardUpload(reviewedItem.id).catch(showError)}
      onAddAnother={() => setReviewedId(undefined)}
      onDone={() => navigation.goBack()}
    />
  ) : (
    <Viewfinder
      mode={mode}
      subtitle={subtitle}
      banners={banners}
      isTorchOn={isTorchOn}
      onTorchChange={setIsTorchOn}
      onCapture={attachAndReview}
      onOpenLibrary={() => attachAndReview(pickFromLibrary)}
    />
  );
}

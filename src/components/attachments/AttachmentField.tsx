import { Keyboard, useWindowDimensions } from 'react-native';
import type { AttachmentKind } from '../../api/generated';
import {
  formatFileSize,
  MAX_ATTACHMENT_COUNT,
  MAX_SIZE_BYTES,
  type AttachmentOwner,
} from '../../domain/attachments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttachFiles } from '../../hooks/useAttachFiles';
import { useAttachments } from '../../hooks/useAttachments';
import { useServices } from '../../services/ServicesContext';
import { attachmentKindAppearances } from '../../theme/appearances';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { FieldFrame } from '../ui/FieldFrame';
import { Inline } from '../ui/Inline';
import { AttachmentList } from './AttachmentList';

const KINDS: AttachmentKind[] = ['photo', 'video', 'file'];
/** In a narrower window the three buttons fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 370;
const COUNT_LIMIT_HINT = `The limit is ${MAX_ATTACHMENT_COUNT} attachments.`;
const SIZE_LIMITS = KINDS.map(kind => `${formatFileSize(MAX_SIZE_BYTES[kind])} a ${kind}`);
const SIZE_LIMIT_HINT = `Up to ${SIZE_LIMITS.join(', ')}.`;

interface Props {
  /** The owner need not exist yet. In a recycled list row, key the field by `owner.id`. */
  owner: AttachmentOwner;
  /** False for a submitted record, which keeps the files that the server has. */
  canRemoveUploaded: boolean;
  /** Without one, the field has no heading and does not state the size limits. */
  label?: string;
}

/** Adds and removes attachments. Each change is stored at once, apart from the form around it. */
export function AttachmentField({ owner, canRemoveUploaded, label }: Props) {
  const navigation = useAppNavigation();
  const { filePicker } = useServices();
  const items = useAttachments(owner);
  const { attachFiles, errorMessage } = useAttachFiles(owner, 'file');
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isFull = items.length >= MAX_ATTACHMENT_COUNT;

  async function pickDocuments() {
    const result = await filePicker.pickDocuments({ type: 'any', allowMultiple: true });
    return result.status === 'picked' ? result.files : [];
  }

  async function addAttachment(kind: AttachmentKind) {
    Keyboard.dismiss();
    if (kind === 'file') {
      await attachFiles(pickDocuments);
    } else {
      navigation.navigate('Capture', { owner, mode: kind });
    }
  }

  return (
    <FieldFrame
      label={label ?? 'Attachments'}
      hideLabel={!label}
      optional
      hint={isFull ? COUNT_LIMIT_HINT : label && SIZE_LIMIT_HINT}
    >
      {items.length > 0 && (
        <AttachmentList
          owner={owner}
          items={items}
          removalScope={canRemoveUploaded ? 'all' : 'notUploaded'}
        />
      )}
      <Inline>
        {KINDS.map(kind => (
          <Chip
            key={kind}
            label={attachmentKindAppearances[kind].label}
            icon={showsIcons ? attachmentKindAppearances[kind].icon : undefined}
            accessibilityLabel={`Add ${kind}`}
            disabled={isFull}
            onPress={() => addAttachment(kind)}
          />
        ))}
      </Inline>
      {errorMessage && <FieldError message={errorMessage} />}
    </FieldFrame>
  );
}

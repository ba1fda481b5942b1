import { AttachmentField } from '../../../components/attachments/AttachmentField';
import { TextField } from '../../../components/ui/TextField';
import { MAX_ITEM_NOTE_LENGTH } from '../../../domain/inspectionValidation';
import type { Answer } from './answer';
import type { RunProps } from './useRunValue';

interface Props extends RunProps {
  itemKey: string;
  answer: Answer;
  isNoteMissing: boolean;
}

/** An item's note and attachments. */
export function FindingFields({ store, itemKey, answer, isNoteMissing }: Props) {
  const isFailed = answer.result === 'fail';
  return (
    <>
      <TextField
        label={isFailed ? 'What did you find?' : 'Note'}
        optional={!isFailed}
        multiline
        minLineCount={2}
        maxLength={MAX_ITEM_NOTE_LENGTH}
        value={answer.note}
        error={isNoteMissing ? 'A failed item needs a note' : undefined}
        onChangeText={note =>
          store.updateAnswer(itemKey, current => ({ ...current, note, isFindingOpen: true }))
        }
      />
      <AttachmentField
        owner={{ type: 'inspection_item', id: answer.id, recordId: store.inspection.id }}
        canRemoveUploaded
      />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { ChecklistSection } from '../../../api/generated';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useActionAfterClose } from '../../../components/ui/useActionAfterClose';
import { FailedCountBadge } from '../components/FailedCountBadge';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import type { RunProps } from './useRunValue';

interface Props extends RunProps {
  visible: boolean;
  onSelect: (section: ChecklistSection) => void;
  onClose: () => void;
}

/** It needs no subscription: it renders on opening, and covers the checklist while open. */
export function SectionIndexSheet({ store, visible, onSelect, onClose }: Props) {
  const { closeWithAction, runPendingAction } = useActionAfterClose(onClose);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function renderSection(section: ChecklistSection, sectionIndex: number) {
    const answeredCount = store.countAnswered(section.items);
    const isComplete = answeredCount === section.items.length;
    return (
      <ListRow
        key={sectionIndex}
        icon={isComplete ? Check : CircleDashed}
        tone={isComplete ? 'success' : 'neutral'}
        title={section.title}
        subtitle={`${answeredCount} of ${section.items.length} answered`}
        trailing={<FailedCountBadge count={store.countResults(section.items).fail} />}
        onPress={() => {
          store.moveCursorToSection(sectionIndex);
          onSelect(section);
          onClose();
        }}
      />
    );
  }

  return (
    <>
      <Sheet visible={visible} title="Sections" onClose={onClose} onClosed={runPendingAction}>
        <View>{store.template.sections.map(renderSection)}</View>
        <Button
          compact
          variant="dangerSecondary"
          icon={Trash}
          label="Delete this draft"
          onPress={() => closeWithAction(() => setIsConfirmingDeletion(true))}
        />
      </Sheet>
      <DeleteDraftSheet
        inspectionId={store.inspection.id}
        visible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

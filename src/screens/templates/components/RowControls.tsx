import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../../../components/ui/IconButton';
import type { MoveDirection } from '../sectionEdits';

interface Props {
  /** The section's title or the item's text, for accessible names. */
  name: string;
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: MoveDirection) => void;
  onRemove: () => void;
}

/** Arrows rather than dragging, which gloves and screen readers handle badly. */
export function RowControls({ name, isReordering, isFirst, isLast, onMove, onRemove }: Props) {
  if (!isReordering) {
    return <IconButton variant="plain" icon={Trash} label={`Remove ${name}`} onPress={onRemove} />;
  }
  return (
    <>
      <IconButton
        variant="plain"
        icon={ArrowUp}
        label={`Move ${name} up`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="plain"
        icon={ArrowDown}
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </>
  );
}

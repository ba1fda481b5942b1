import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { IconButton } from './IconButton';

interface Props {
  /** The menu's heading. */
  title: string;
  actions: readonly MenuAction[];
  /** The button's accessible name. */
  label?: string;
  variant?: 'surface' | 'plain';
}

/** The "…" button together with its `ActionMenu`. It renders nothing without actions. */
export function MenuButton({ title, actions, label = 'More actions', variant }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <ActionMenu
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

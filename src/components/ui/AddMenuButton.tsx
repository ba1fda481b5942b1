import { useState } from 'react';

import type { MenuAction } from './ActionMenu';
import { AddButton } from './AddButton';
import { TileSheet } from './TileSheet';

interface Props {
  /** The sheet's heading. */
  title: string;
  actions: readonly MenuAction[];
}

/** An add button that opens a sheet of tiles. */
export function AddMenuButton({ title, actions }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AddButton label="Add" onPress={() => setIsOpen(true)} />
      <TileSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

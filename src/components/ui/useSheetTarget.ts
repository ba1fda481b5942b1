import { useState } from 'react';

/**
 * The state of one sheet that serves many rows. `target` outlives closing, so the sheet keeps its
 * content while it fades. Use `openCount` as the sheet's key to reset its state at each opening.
 */
export function useSheetTarget<Target>() {
  const [opening, setOpening] = useState<{ target?: Target; openCount: number }>({ openCount: 0 });
  const [visible, setVisible] = useState(false);

  function openSheet(target: Target) {
    setOpening({ target, openCount: opening.openCount + 1 });
    setVisible(true);
  }

  return { ...opening, openSheet, sheetProps: { visible, onClose: () => setVisible(false) } };
}

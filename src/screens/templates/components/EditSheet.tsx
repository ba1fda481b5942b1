import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Inline } from '../../../components/ui/Inline';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';

interface Props extends SheetProps {
  isDirty: boolean;
  /** Validates, applies the values and closes the sheet. */
  onSubmit: () => unknown;
  children: ReactNode;
}

/** A form sheet that applies its changes when dismissed. Only Cancel drops typed text. */
export function EditSheet({ isDirty, onSubmit, onClose, children, ...sheetProps }: Props) {
  return (
    <Sheet
      {...sheetProps}
      onClose={() => (isDirty ? onSubmit() : onClose())}
      footer={
        <Inline>
          <Button variant="secondary" label="Cancel" onPress={onClose} style={styles.action} />
          <Button label="Done" onPress={onSubmit} style={styles.action} />
        </Inline>
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

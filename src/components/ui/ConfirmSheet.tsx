import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

interface Props extends SheetProps {
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Called after the sheet has closed, so it may navigate or open another. */
  onConfirm: () => unknown;
  /** Details under the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive = false,
  onConfirm,
  children,
  ...sheetProps
}: Props) {
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onClosed={runPendingAction}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeWithAction(onConfirm)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}

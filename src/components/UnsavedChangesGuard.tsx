import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { ConfirmSheet } from './ui/ConfirmSheet';

/** Render it while leaving the screen would lose input. It asks first, for Android's back too. */
export function UnsavedChangesGuard() {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== undefined}
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

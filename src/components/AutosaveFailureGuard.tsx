import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { Banner } from './ui/Banner';
import { ConfirmSheet } from './ui/ConfirmSheet';

/** Render it while a form's autosave is failing. It warns, and asks before the input is lost. */
export function AutosaveFailureGuard() {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <Banner
        tone="danger"
        title="Not saved on this phone"
        message="Free some storage and keep this screen open until you have saved."
      />
      <ConfirmSheet
        destructive
        visible={blockedAction !== undefined}
        title="Leave without saving?"
        message="This phone could not store your latest changes, so they will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    </>
  );
}

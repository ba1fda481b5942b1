import { Banner } from './ui/Banner';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/** Render it while a form's autosave is failing. It warns, and asks before the input is lost. */
export function AutosaveFailureGuard() {
  return (
    <>
      <Banner
        tone="danger"
        title="Not saved on this phone"
        message="Free some storage and keep this screen open until you have saved."
      />
      <UnsavedChangesGuard />
    </>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useIsOnline } from '../hooks/useSyncStatus';
import { ActionBar } from './ui/ActionBar';
import { Banner } from './ui/Banner';
import { BarHeader } from './ui/BarHeader';
import { Button } from './ui/Button';
import { ScrollPage } from './ui/ScrollPage';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  /** The form's `root` error is shown above the fields. */
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** The page of a form that is sent straight to the server, and so has no autosave. */
export function OnlineFormPage<Values extends FieldValues>({
  title,
  subtitle,
  control,
  submitLabel,
  onSubmit,
  children,
}: Props<Values>) {
  const isOnline = useIsOnline();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } = useFormState({
    control,
  });

  return (
    <ScrollPage
      submitCount={submitCount}
      header={<BarHeader leading="close" title={title} subtitle={subtitle} />}
      footer={
        <ActionBar>
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </ActionBar>
      }
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      {!isOnline && !errors.root && (
        <Banner tone="warning" icon={CloudOff} message="Saving this needs a connection." />
      )}
      {children}
      {isDirty && !isSubmitting && !isSubmitSuccessful && <UnsavedChangesGuard />}
    </ScrollPage>
  );
}

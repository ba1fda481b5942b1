import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import {
  useCreateErrorCodeDefinitionMutation,
  useDeleteErrorCodeDefinitionMutation,
  useUpdateErrorCodeDefinitionMutation,
  type ErrorCodeDefinition,
} from '../../../api/generated';
import { DeleteButton } from '../../../components/DeleteButton';
import { ERROR_CODE_INPUT_PROPS } from '../../../components/errorCodeInputProps';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useToast } from '../../../components/ui/useToast';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { createId } from '../../../domain/createId';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefresh } from '../../../hooks/useRefresh';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { definitionSchema, type DefinitionFormValues } from '../catalogue';

interface Props {
  model: string;
  /** Absent for a new code. */
  definition?: ErrorCodeDefinition;
}

export function DefinitionForm({ model, definition }: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();
  const [createDefinition] = useCreateErrorCodeDefinitionMutation();
  const [updateDefinition] = useUpdateErrorCodeDefinitionMutation();
  const [deleteDefinition, deletion] = useDeleteErrorCodeDefinitionMutation();
  const [id] = useState(() => definition?.id ?? createId());
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema: definitionSchema,
    defaultValues: { code: definition?.code ?? '', description: definition?.description ?? '' },
    sendRequest: saveDefinition,
  });
  const { control, formState, setFocus } = form;

  async function saveDefinition(values: DefinitionFormValues) {
    const request = definition
      ? updateDefinition({ id, errorCodeFields: { ...values, model } })
      : createDefinition({ errorCodeDefinition: { ...values, model, id } });
    await request.unwrap();
    await refresh();
    showToast(`${values.code} saved`);
    navigation.goBack();
  }

  return (
    <ScrollPage
      submitCount={formState.submitCount}
      header={
        <BarHeader leading="close" title={definition ? 'Edit code' : 'New code'} subtitle={model}>
          {definition && (
            <DeleteButton
              label="Delete code"
              question={`Delete ${definition.code}?`}
              consequence="Reports keep the code, but no longer show what it means."
              confirmation={`${definition.code} deleted`}
              onDelete={() => deleteDefinition({ id }).unwrap().then(refresh)}
            />
          )}
        </BarHeader>
      }
      footer={
        <ActionBar>
          <Button label="Save code" loading={isSubmitting} onPress={submitForm} />
        </ActionBar>
      }
    >
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} message="Changing a code needs a connection." />
      )}
      {formError && <Banner tone="danger" message={formError} />}
      <Card>
        <FormTextField
          {...ERROR_CODE_INPUT_PROPS}
          control={control}
          name="code"
          label="Code"
          hint="As the controller shows it, such as E-104."
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormTextField multiline control={control} name="description" label="Meaning" />
      </Card>
      {formState.isDirty && !isSubmitting && !deletion.isSuccess && <UnsavedChangesGuard />}
    </ScrollPage>
  );
}

import { z } from 'zod';

import { useCreateCrewMutation, useUpdateCrewMutation, type Crew } from '../../../api/generated';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { nameSchema } from '../../../domain/nameSchema';
import { useRefresh } from '../../../hooks/useRefresh';
import { useRequestForm } from '../../../hooks/useRequestForm';

const schema = z.object({ name: nameSchema });

interface Props extends Omit<SheetProps, 'title'> {
  crew: Crew;
  /** Creates `crew` instead of renaming it. */
  isNew?: boolean;
}

export function CrewNameSheet({ crew, isNew = false, ...sheetProps }: Props) {
  const { refresh } = useRefresh();
  const [createCrew] = useCreateCrewMutation();
  const [updateCrew] = useUpdateCrewMutation();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { name: crew.name },
    async sendRequest({ name }) {
      const request = isNew
        ? createCrew({ crew: { ...crew, name } })
        : updateCrew({ id: crew.id, crewUpdate: { name } });
      await request.unwrap();
      await refresh();
      sheetProps.onClose();
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={isNew ? 'New crew' : 'Rename crew'}
      footer={<Button label="Save crew" loading={isSubmitting} onPress={submitForm} />}
    >
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <FormTextField
        control={form.control}
        name="name"
        label="Crew name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import {
  useCreateTurbineMutation,
  useUpdateTurbineMutation,
  type Turbine,
} from '../../../api/generated';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useToast } from '../../../components/ui/useToast';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { createId } from '../../../domain/createId';
import { turbineSchema, type TurbineFormValues } from '../../../domain/turbines';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSites } from '../../../hooks/useReferenceData';
import { useRefresh } from '../../../hooks/useRefresh';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useIsOnline } from '../../../hooks/useSyncStatus';

interface Props {
  /** Absent for a new turbine. */
  turbine?: Turbine;
  defaultSiteId?: string;
}

export function TurbineForm({ turbine, defaultSiteId = '' }: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const sites = useSites();
  const { refresh } = useRefresh();
  const [createTurbine] = useCreateTurbineMutation();
  const [updateTurbine] = useUpdateTurbineMutation();
  const [id] = useState(() => turbine?.id ?? createId());
  const { form, submitForm, formError } = useRequestForm<TurbineFormValues>({
    schema: turbineSchema,
    defaultValues: turbine ?? { site_id: defaultSiteId, tag: '', model: '', serial: '' },
    async sendRequest({ site_id, ...fields }) {
      const request = turbine
        ? updateTurbine({ id, turbineUpdate: fields })
        : createTurbine({ turbineCreate: { ...fields, id, site_id } });
      await request.unwrap();
      await refresh();
      showToast(`${fields.tag} ${turbine ? 'saved' : 'added'}`);
      navigation.goBack();
    },
  });
  const { control, formState, setFocus } = form;

  return (
    <ScrollPage
      submitCount={formState.submitCount}
      header={
        <BarHeader
          leading="close"
          title={turbine ? 'Edit turbine' : 'New turbine'}
          subtitle={turbine?.tag}
        />
      }
      footer={
        <ActionBar>
          <Button label="Save turbine" loading={formState.isSubmitting} onPress={submitForm} />
        </ActionBar>
      }
    >
      {formState.isDirty && !formState.isSubmitting && <UnsavedChangesGuard />}
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message="Changing the register needs a connection."
        />
      )}
      {formError && <Banner tone="danger" message={formError} />}
      <Card>
        {!turbine && (
          <FormSelectField
            control={control}
            name="site_id"
            label="Site"
            options={sites.map(site => ({ value: site.id, label: site.name }))}
          />
        )}
        <FormTextField
          control={control}
          name="tag"
          label="Tag"
          hint="As your crews call it, such as T-07."
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('model')}
        />
        <FormTextField
          optional
          control={control}
          name="model"
          label="Model"
          hint="Turbines of one model share error codes and past fixes."
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('serial')}
        />
        <FormTextField
          optional
          control={control}
          name="serial"
          label="Serial"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </ScrollPage>
  );
}

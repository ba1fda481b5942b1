import { useMemo, useState } from 'react';
import { z } from 'zod';

import { useCreateSiteMutation, useUpdateSiteMutation } from '../../api/generated';
import { OnlineFormPage } from '../../components/OnlineFormPage';
import { Card } from '../../components/ui/Card';
import { FormSelectField } from '../../components/ui/FormSelectField';
import { FormTextField } from '../../components/ui/FormTextField';
import { useToast } from '../../components/ui/useToast';
import { createId } from '../../domain/createId';
import { nameSchema } from '../../domain/nameSchema';
import { useSite } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { NotFoundPage } from './components/NotFoundPage';
import { listTimezoneOptions } from './timezoneOptions';

const schema = z.object({ name: nameSchema, timezone: z.string() });

export function SiteEditorScreen({ route, navigation }: ScreenProps<'SiteEditor'>) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const { clock } = useServices();
  const showToast = useToast();
  const { refresh } = useRefresh();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const [newSiteId] = useState(createId);
  const initialTimezone = site?.timezone ?? clock.getTimezone();
  const timezoneOptions = useMemo(() => listTimezoneOptions(initialTimezone), [initialTimezone]);

  const { form, submitForm } = useRequestForm({
    schema,
    defaultValues: { name: site?.name ?? '', timezone: initialTimezone },
    async sendRequest(fields) {
      const request = siteId
        ? updateSite({ id: siteId, siteUpdate: fields })
        : createSite({ site: { ...fields, id: newSiteId } });
      await request.unwrap();
      await refresh();
      showToast(`${fields.name} ${siteId ? 'saved' : 'added'}`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  if (siteId && !site) {
    return <NotFoundPage subject="Site" />;
  }
  return (
    <OnlineFormPage
      title={site ? 'Edit site' : 'New site'}
      control={form.control}
      submitLabel="Save site"
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Site name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormSelectField
          control={form.control}
          name="timezone"
          label="Timezone"
          hint="Everyone sees this site’s reports, day logs and due dates in this timezone."
          options={timezoneOptions}
        />
      </Card>
    </OnlineFormPage>
  );
}

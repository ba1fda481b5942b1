import { useWatch } from 'react-hook-form';

import type { Id } from '../../../api/generated';
import { OnlineFormPage } from '../../../components/OnlineFormPage';
import {
  UNASSIGNED_OPTION,
  useListAssignmentOptions,
} from '../../../components/tasks/assignmentOptions';
import { PRIORITY_OPTIONS } from '../../../components/tasks/priorityOptions';
import { useChecklistOptions } from '../../../components/tasks/useChecklistOptions';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { FormChoiceGroup } from '../../../components/ui/FormChoiceGroup';
import { FormMultiSelectField } from '../../../components/ui/FormMultiSelectField';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SelectField } from '../../../components/ui/SelectField';
import { useIsNarrowWindow } from '../../../components/ui/useIsNarrowWindow';
import { useSite } from '../../../hooks/useReferenceData';
import { useSiteOptions } from '../../../hooks/useSiteOptions';
import { useTurbineOptions } from '../../../hooks/useTurbineOptions';
import { usePlanForm, type PlanFormSource } from '../usePlanForm';
import { ScheduleFields } from './ScheduleFields';

export function PlanForm(source: PlanFormSource) {
  const isEditing = source.plan !== undefined;
  const { form, submitForm } = usePlanForm(source);
  const { control, setValue } = form;
  const [siteId, templateVersionId] = useWatch({
    control,
    name: ['site_id', 'template_version_id'],
  });
  const site = useSite(siteId);
  const isNarrow = useIsNarrowWindow();
  const { siteOptions, onlySiteId } = useSiteOptions();
  const turbineOptions = useTurbineOptions(siteId);
  const checklistOptions = useChecklistOptions(templateVersionId);
  const listAssignmentOptions = useListAssignmentOptions();

  /** Turbines and assignees belong to a site. */
  function changeSite(newSiteId: Id) {
    if (newSiteId !== siteId) {
      setValue('site_id', newSiteId, { shouldDirty: true, shouldValidate: true });
      setValue('turbine_ids', []);
      setValue('assignment', '');
    }
  }

  return (
    <OnlineFormPage
      title={isEditing ? 'Edit service' : 'Plan a service'}
      subtitle={site?.name}
      control={control}
      submitLabel={isEditing ? 'Save changes' : 'Plan service'}
      onSubmit={submitForm}
    >
      {isEditing && (
        <Banner message="Changes apply to future rounds. Tasks already on Dispatch stay as they are." />
      )}
      <Card>
        {!isEditing && !onlySiteId && (
          <SelectField
            label="Site"
            placeholder="Choose a site"
            options={siteOptions}
            value={siteId}
            error={form.formState.errors.site_id?.message}
            onChange={changeSite}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          returnKeyType="done"
        />
        <FormMultiSelectField
          control={control}
          name="turbine_ids"
          label="Turbines"
          placeholder={site ? 'Choose turbines' : 'Choose a site first'}
          hint={
            site && turbineOptions.length === 0
              ? 'This site has none yet. Add them under More, Turbines.'
              : undefined
          }
          disabled={!site}
          options={turbineOptions}
        />
        <FormSelectField
          control={control}
          name="assignment"
          label="Assign to"
          disabled={!site}
          options={[...listAssignmentOptions(siteId), UNASSIGNED_OPTION]}
        />
      </Card>
      <ScheduleFields control={control} isRepetitionRequired={isEditing} />
      <Card>
        <FormSelectField
          control={control}
          name="template_version_id"
          label="Checklist"
          optional
          options={checklistOptions}
        />
        <FormChoiceGroup
          control={control}
          name="priority"
          label="Priority"
          options={PRIORITY_OPTIONS}
          columnCount={isNarrow ? 2 : 4}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What to do, and what to bring"
          optional
          multiline
        />
      </Card>
    </OnlineFormPage>
  );
}

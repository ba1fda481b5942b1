import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { Account, Role } from '../../../api/generated';
import { OnlineFormPage } from '../../../components/OnlineFormPage';
import { Card } from '../../../components/ui/Card';
import { FormChoiceGroup } from '../../../components/ui/FormChoiceGroup';
import { FormMultiSelectField } from '../../../components/ui/FormMultiSelectField';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useCrew, useCrews, useSites } from '../../../hooks/useReferenceData';
import { listAppearanceOptions, roleAppearances } from '../../../theme/appearances';
import { useAccountForm } from '../useAccountForm';

const ROLE_OPTIONS = listAppearanceOptions(roleAppearances).map(option => ({
  ...option,
  tone: 'primary' as const,
}));

const ROLE_HINTS: Record<Role, string> = {
  technician: 'Works on tasks, inspections and reports.',
  supervisor: 'Dispatches and reviews work, and manages people and sites.',
};

interface Props {
  /** Absent for an invitation. */
  account?: Account;
  defaultSiteId?: string;
}

export function AccountForm({ account, defaultSiteId }: Props) {
  const sites = useSites();
  const crews = useCrews();
  const { form, submitForm } = useAccountForm(account?.user, defaultSiteId);
  const { control, setValue, setFocus } = form;
  const [role, siteIds, crewId] = useWatch({ control, name: ['role', 'site_ids', 'crew_id'] });
  const chosenCrew = useCrew(crewId);
  const canEditEmail = account?.invitation_pending ?? true;

  const crewOptions = crews
    .filter(crew => siteIds.includes(crew.site_id))
    .map(crew => ({
      value: crew.id,
      label: crew.name,
      description: sites.find(site => site.id === crew.site_id)?.name,
    }));

  useEffect(() => {
    if (chosenCrew && !siteIds.includes(chosenCrew.site_id)) {
      setValue('crew_id', '');
    }
  }, [chosenCrew, siteIds, setValue]);

  return (
    <OnlineFormPage
      title={account ? 'Edit account' : 'Invite person'}
      subtitle={account?.user.email}
      control={control}
      submitLabel={account ? 'Save account' : 'Create invitation'}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={control}
          name="display_name"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType={canEditEmail ? 'next' : 'done'}
          onSubmitEditing={() => setFocus('email')}
        />
        {canEditEmail && (
          <FormTextField
            control={control}
            name="email"
            label="Email"
            hint={account ? 'After changing it, invite them again.' : 'They sign in with this.'}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </Card>
      <Card>
        <FormChoiceGroup
          control={control}
          name="role"
          label="Role"
          hint={ROLE_HINTS[role]}
          options={ROLE_OPTIONS}
        />
        <FormMultiSelectField
          control={control}
          name="site_ids"
          label="Sites"
          placeholder="Choose sites"
          options={sites.map(site => ({ value: site.id, label: site.name }))}
        />
        {crewOptions.length > 0 && (
          <FormSelectField
            optional
            control={control}
            name="crew_id"
            label="Crew"
            options={[{ value: '', label: 'No crew' }, ...crewOptions]}
          />
        )}
      </Card>
    </OnlineFormPage>
  );
}

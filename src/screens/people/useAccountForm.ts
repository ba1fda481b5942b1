import { useState } from 'react';
import { z } from 'zod';

import { getProblem } from '../../api/apiError';
import {
  useInviteUserMutation,
  useUpdateUserMutation,
  type User,
  type UserFields,
} from '../../api/generated';
import { useToast } from '../../components/ui/useToast';
import { createId } from '../../domain/createId';
import { emailSchema } from '../../domain/credentialSchemas';
import { nameSchema } from '../../domain/nameSchema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefresh } from '../../hooks/useRefresh';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCurrentUser } from '../../hooks/useSession';

const schema = z.object({
  display_name: nameSchema,
  email: z.string().trim().min(1, 'Enter their email').pipe(emailSchema),
  role: z.enum(['technician', 'supervisor']),
  site_ids: z.array(z.string()).min(1, 'Choose at least one site'),
  /** Empty for no crew. */
  crew_id: z.string(),
});

/** Edits `user`, or invites a new person without one. */
export function useAccountForm(user?: User, defaultSiteId?: string) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { refresh } = useRefresh();
  const { site_ids: ownSiteIds } = useCurrentUser();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [newUserId] = useState(createId);
  const suggestedSiteIds = defaultSiteId ? [defaultSiteId] : ownSiteIds;

  async function sendInvitation(fields: UserFields) {
    try {
      const accessCode = await inviteUser({ userCreate: { ...fields, id: newUserId } }).unwrap();
      navigation.replace('IssuedCode', {
        accessCode,
        displayName: fields.display_name,
        email: fields.email,
      });
    } catch (error) {
      // An earlier attempt created the account, and its response was lost.
      if (getProblem(error)?.code !== 'duplicate_id') {
        throw error;
      }
      navigation.replace('AccountDetail', { userId: newUserId });
    }
  }

  async function saveChanges({ id, active }: User, fields: UserFields) {
    await updateUser({ id, userUpdate: { ...fields, active } }).unwrap();
    showToast(`${fields.display_name} saved`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return useRequestForm({
    schema,
    defaultValues: {
      display_name: user?.display_name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'technician',
      site_ids: user?.site_ids ?? (suggestedSiteIds.length === 1 ? suggestedSiteIds : []),
      crew_id: user?.crew_id ?? '',
    },
    async sendRequest(values) {
      const fields = { ...values, crew_id: values.crew_id || undefined };
      await (user ? saveChanges(user, fields) : sendInvitation(fields));
      void refresh();
    },
  });
}

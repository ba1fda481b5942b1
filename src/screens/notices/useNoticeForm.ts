import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Id, NoticeKind } from '../../api/generated';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { createId } from '../../domain/createId';
import { MAX_NOTICE_LENGTH } from '../../domain/notices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Autosave } from '../../hooks/useAutosave';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useOnFormInput } from '../../hooks/useOnFormInput';
import { useSiteOptions } from '../../hooks/useSiteOptions';

const noticeSchema = z.object({
  site_id: z.string().min(1, 'Choose a site'),
  text: z
    .string()
    .trim()
    .min(1, 'Say what the crews need to know')
    .max(MAX_NOTICE_LENGTH, 'Use at most 1,000 characters'),
});

export interface NoticeFormSource {
  kind: NoticeKind;
  siteId?: Id;
  /** Holds only the text, so that a restored form never selects a site by itself. */
  autosave: Autosave<string>;
}

export function useNoticeForm({ kind, siteId, autosave }: NoticeFormSource) {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const { onlySiteId } = useSiteOptions();
  const { createNotice } = useFieldCommands();
  const [noticeId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(noticeSchema),
    defaultValues: { site_id: siteId ?? onlySiteId ?? '', text: autosave.savedValue ?? '' },
  });

  useOnFormInput(form, false, ({ text }) => void autosave.save(text));

  const submitNotice = form.handleSubmit(async values => {
    try {
      await createNotice({ ...values, id: noticeId, kind });
      await autosave.clear();
      navigation.replace('NoticeDetail', { noticeId });
    } catch (error) {
      showError(error);
    }
  });

  return { form, submitNotice };
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import { useWatch } from 'react-hook-form';

import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Inline } from '../../../components/ui/Inline';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { MAX_NOTICE_LENGTH } from '../../../domain/notices';
import { useSite } from '../../../hooks/useReferenceData';
import { useSiteOptions } from '../../../hooks/useSiteOptions';
import { useIsServerReachable } from '../../../hooks/useSyncStatus';
import { noticeKindAppearances } from '../../../theme/appearances';
import { useNoticeForm, type NoticeFormSource } from '../useNoticeForm';

const HOLD_SUGGESTIONS = [
  {
    label: 'Lightning',
    text: 'Lightning nearby. Stop work and follow the site’s lightning procedure.',
  },
  { label: 'Wind', text: 'Wind is above the working limit. Stop work and do not climb.' },
  { label: 'Ice', text: 'Risk of falling ice. Stop work and follow the site’s icing procedure.' },
  { label: 'Fog', text: 'Visibility is too low for a rescue. Stop work and do not climb.' },
];

export function NoticeForm(source: NoticeFormSource) {
  const { kind, autosave } = source;
  const isServerReachable = useIsServerReachable();
  const { siteOptions, onlySiteId } = useSiteOptions();
  const { form, submitNotice } = useNoticeForm(source);
  const { control, formState, setValue } = form;
  const site = useSite(useWatch({ control, name: 'site_id' }));
  const isHold = kind === 'weather_hold';

  return (
    <ScrollPage
      submitCount={formState.submitCount}
      header={
        <BarHeader
          leading="close"
          title={noticeKindAppearances[kind].label}
          subtitle={site?.name}
        />
      }
      footer={
        <ActionBar>
          <Button
            variant={isHold ? 'danger' : 'primary'}
            label={isHold ? 'Start weather hold' : 'Post update'}
            loading={formState.isSubmitting}
            onPress={submitNotice}
          />
        </ActionBar>
      }
    >
      {autosave.error && <AutosaveFailureGuard />}
      {!isServerReachable && (
        <Banner
          tone={isHold ? 'danger' : 'warning'}
          icon={CloudOff}
          message="No connection. Nobody gets this until you have signal."
        />
      )}
      <Card>
        {!onlySiteId && (
          <FormSelectField
            control={control}
            name="site_id"
            label="Site"
            placeholder="Choose a site"
            options={siteOptions}
          />
        )}
        {isHold && (
          <Inline>
            {HOLD_SUGGESTIONS.map(({ label, text }) => (
              <Chip
                key={label}
                label={label}
                onPress={() => setValue('text', text, { shouldValidate: true })}
              />
            ))}
          </Inline>
        )}
        <FormTextField
          control={control}
          name="text"
          label="Message"
          placeholder={
            isHold
              ? 'What is coming, and what to do'
              : 'A closed track, a delivery, a change of plan'
          }
          hint={
            isHold
              ? 'It stays at the top of everyone’s Today until you give the all-clear.'
              : 'Everyone on site is notified, and you see who has read it.'
          }
          maxLength={MAX_NOTICE_LENGTH}
          multiline
          minLineCount={4}
        />
      </Card>
      {isHold && (
        <Banner
          tone="warning"
          icon={Radio}
          title="This doesn’t replace the radio"
          message="A phone inside a tower may have no signal. Call the hold on the radio first."
        />
      )}
    </ScrollPage>
  );
}

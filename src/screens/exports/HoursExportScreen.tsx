import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { DateField } from '../../components/DateField';
import { useShareExport } from '../../components/exports/useShareExport';
import { ActionBar } from '../../components/ui/ActionBar';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SelectField } from '../../components/ui/SelectField';
import { getSiteDate } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useSite, useSites, useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { HoursSummary } from './components/HoursSummary';
import {
  PERIOD_PRESET_OPTIONS,
  resolvePreset,
  validatePeriod,
  type Period,
  type PeriodPreset,
} from './periods';

export function HoursExportScreen() {
  const user = useCurrentUser();
  const sites = useSites();
  const isOnline = useIsOnline();
  const { isDownloading, shareExport } = useShareExport();
  const [siteId, setSiteId] = useState(sites[0]?.id ?? user.site_ids[0] ?? '');
  const [selection, setSelection] = useState<PeriodPreset | Period>('thisWeek');
  const [submitCount, setSubmitCount] = useState(0);
  const site = useSite(siteId);
  const today = getSiteDate(useNow(), useSiteTimezone(siteId));
  const period = typeof selection === 'string' ? resolvePreset(selection, today) : selection;
  const periodError = validatePeriod(period);

  async function shareHours() {
    setSubmitCount(submitCount + 1);
    if (!periodError) {
      await shareExport({
        url: '/hours/csv',
        params: { site_id: siteId, start_date: period.startDate, end_date: period.endDate },
        name: `Hours ${site?.name ?? ''} ${period.startDate} to ${period.endDate}`,
        format: 'csv',
      });
    }
  }

  return (
    <ScrollPage
      submitCount={submitCount}
      header={
        <BarHeader
          title="Export hours"
          subtitle={user.role === 'supervisor' ? 'From everyone’s day logs' : 'From your day log'}
        />
      }
      footer={
        <ActionBar>
          <Button icon={Share} label="Share CSV" loading={isDownloading} onPress={shareHours} />
        </ActionBar>
      }
    >
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} message="Sharing the file needs a connection." />
      )}
      <Card>
        {sites.length > 1 && (
          <SelectField
            label="Site"
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            value={siteId}
            onChange={setSiteId}
          />
        )}
        <ChoiceGroup
          label="Period"
          columnCount={2}
          options={PERIOD_PRESET_OPTIONS}
          value={typeof selection === 'string' ? selection : undefined}
          onChange={setSelection}
        />
        <DateField
          label="From"
          today={today}
          maximumDate={today}
          value={period.startDate}
          onChange={startDate => setSelection({ ...period, startDate })}
        />
        <DateField
          label="To"
          today={today}
          maximumDate={today}
          error={periodError}
          value={period.endDate}
          onChange={endDate => setSelection({ ...period, endDate })}
        />
      </Card>
      {!periodError && <HoursSummary siteId={siteId} period={period} />}
    </ScrollPage>
  );
}

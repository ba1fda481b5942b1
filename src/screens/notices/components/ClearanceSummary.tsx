import type { Site } from '../../../api/generated';
import { AllClearCard } from '../../../components/notices/AllClearCard';
import { useAllClear } from '../../../components/notices/useAllClear';
import { useFormatByline } from '../../../components/notices/useFormatByline';
import { Banner } from '../../../components/ui/Banner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LocalNotice } from '../../../redux/records/types';
import { useOtherActiveHold } from '../useOtherActiveHold';

interface Props {
  notice: LocalNotice;
  site: Site;
}

/** Says who cleared `notice`. An old all-clear must not read as current while a hold is active. */
export function ClearanceSummary({ notice, site }: Props) {
  const navigation = useAppNavigation();
  const formatByline = useFormatByline(site.id);
  const otherHold = useOtherActiveHold(notice);
  const allClear = useAllClear(site);

  if (!notice.cleared_at) {
    return null;
  }
  const byline = formatByline(notice.cleared_by, notice.cleared_at);
  if (notice.kind === 'update') {
    return <Banner tone="neutral" title="Taken down" message={byline} />;
  }
  if (otherHold) {
    return (
      <Banner
        tone="danger"
        title="The site is still on hold"
        message="This hold was lifted, but another is in force."
        action={{
          label: 'Open that hold',
          onPress: () => navigation.push('NoticeDetail', { noticeId: otherHold.id }),
        }}
      />
    );
  }
  return allClear?.clearedAt === notice.cleared_at ? (
    <AllClearCard site={site} />
  ) : (
    <Banner tone="success" title="All clear" message={byline} />
  );
}

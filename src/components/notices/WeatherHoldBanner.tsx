import { isActiveHold } from '../../domain/notices';
import { useCurrentRecords } from '../../hooks/useRecords';
import { noticeKindAppearances } from '../../theme/appearances';
import { Banner } from '../ui/Banner';

interface Props {
  siteId: string;
}

/** Warns on a screen that can start work. Renders nothing unless the site has an active hold. */
export function WeatherHoldBanner({ siteId }: Props) {
  const hold = useCurrentRecords('notice').find(
    notice => notice.site_id === siteId && isActiveHold(notice),
  );
  const { icon, tone } = noticeKindAppearances.weather_hold;
  return (
    hold && <Banner icon={icon} tone={tone} title="Weather hold in force" message={hold.text} />
  );
}

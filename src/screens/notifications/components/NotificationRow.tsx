import CircleDot from 'lucide-react-native/icons/circle-dot';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { getSiteTime } from '../../../domain/siteTime';
import { useOpenNotification } from '../../../hooks/useOpenNotification';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalNotification } from '../../../redux/records/types';
import { notificationKindAppearances } from '../../../theme/appearances';

interface Props {
  notification: LocalNotification;
}

export function NotificationRow({ notification }: Props) {
  const openNotification = useOpenNotification();
  const timezone = useSiteTimezone(notification.site_id);
  const { icon, tone } = notificationKindAppearances[notification.kind];
  const isUnread = !notification.read_at;
  return (
    <CardRow
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} large />}
      title={notification.title}
      subtitle={notification.body}
      onPress={() => openNotification(notification)}
    >
      {isUnread && <Badge icon={CircleDot} tone="primary" label="Unread" />}
      <AppText variant="secondary">{getSiteTime(notification.created_at, timezone)}</AppText>
    </CardRow>
  );
}

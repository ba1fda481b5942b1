import { findAcknowledgement } from '../../domain/notices';
import { formatDuration, toMilliseconds } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalNotice } from '../../redux/records/types';
import { noticeKindAppearances } from '../../theme/appearances';
import { SyncStateIndicator } from '../SyncStateIndicator';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CardRow } from '../ui/CardRow';
import { IconTile } from '../ui/IconTile';
import { useAcknowledgements } from './useAcknowledgements';
import { useFormatByline } from './useFormatByline';

interface Props {
  notice: LocalNotice;
}

/** A notice in a list. Pressing it opens the notice. */
export function NoticeRow({ notice }: Props) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const formatByline = useFormatByline(notice.site_id);
  const { summary } = useAcknowledgements(notice);
  const appearance = noticeKindAppearances[notice.kind];
  const tone = notice.cleared_at ? 'neutral' : appearance.tone;

  function describeState(): string {
    if (notice.cleared_at) {
      const durationMs = toMilliseconds(notice.cleared_at) - toMilliseconds(notice.created_at);
      return notice.kind === 'weather_hold' ? `Lasted ${formatDuration(durationMs)}` : 'Taken down';
    }
    if (user.role === 'supervisor') {
      return summary;
    }
    return findAcknowledgement(notice, user.id) ? 'Acknowledged' : 'Not acknowledged';
  }

  return (
    <CardRow
      leading={<IconTile large icon={appearance.icon} tone={tone} />}
      title={notice.text}
      subtitle={formatByline(notice.created_by, notice.created_at)}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
    >
      {notice.kind === 'weather_hold' && <Badge label={appearance.label} tone={tone} />}
      <SyncStateIndicator syncState={notice.syncState} />
      <AppText variant="secondary">{describeState()}</AppText>
    </CardRow>
  );
}

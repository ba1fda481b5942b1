import Radio from 'lucide-react-native/icons/radio';

import { isActiveHold } from '../../domain/notices';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalNotice } from '../../redux/records/types';
import { noticeKindAppearances } from '../../theme/appearances';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DeliveryStatus } from './DeliveryStatus';
import { NoticeHeading } from './NoticeHeading';
import { NoticeStatusLine } from './NoticeStatusLine';
import { OwnAcknowledgement } from './OwnAcknowledgement';
import { useFormatByline } from './useFormatByline';

const PREVIEW_LINE_COUNT = 4;

interface Props {
  notice: LocalNotice;
  /** Opens the whole notice. With it the card shortens a long text. */
  onOpen?: () => void;
}

export function NoticeCard({ notice, onOpen }: Props) {
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const formatByline = useFormatByline(notice.site_id);
  const appearance = noticeKindAppearances[notice.kind];
  const isActive = !notice.cleared_at;

  return (
    <Card tone={isActiveHold(notice) ? 'danger' : undefined}>
      <NoticeHeading
        appearance={isActive ? appearance : { ...appearance, tone: 'neutral' }}
        byline={formatByline(notice.created_by, notice.created_at)}
        onPress={onOpen}
      />
      <AppText numberOfLines={onOpen && PREVIEW_LINE_COUNT}>{notice.text}</AppText>
      {isActive && <OwnAcknowledgement notice={notice} />}
      {isActive && isSupervisor && (
        <DeliveryStatus notice={notice} showsNames={isActiveHold(notice) && Boolean(onOpen)} />
      )}
      {isActiveHold(notice) && (
        <NoticeStatusLine icon={Radio} text="This doesn’t replace the radio." />
      )}
    </Card>
  );
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';

import type { Person } from '../../api/generated';
import { useUnsyncedItems } from '../../hooks/useOutbox';
import type { LocalNotice } from '../../redux/records/types';
import { NoticeStatusLine } from './NoticeStatusLine';
import { useAcknowledgements } from './useAcknowledgements';

const MAX_LISTED_NAME_COUNT = 3;

interface Props {
  notice: LocalNotice;
  /** Names the first of those who have not acknowledged. */
  showsNames: boolean;
}

function formatNames(people: Person[]): string {
  const names = people
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(person => person.display_name)
    .join(', ');
  const omittedCount = people.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${names} and ${omittedCount} more` : names;
}

/** Tells a supervisor whether `notice` has left the phone, and who has acknowledged it. */
export function DeliveryStatus({ notice, showsNames }: Props) {
  const { pendingPeople, summary } = useAcknowledgements(notice);
  const isUnsent = useUnsyncedItems().some(
    item => item.recordId === notice.id && item.operation === 'createNotice',
  );

  if (isUnsent) {
    return (
      <NoticeStatusLine icon={CloudOff} color="danger" text="Not sent yet. Nobody has been told." />
    );
  }
  if (pendingPeople.length === 0) {
    return <NoticeStatusLine icon={CheckCheck} color="text" text={summary} />;
  }
  const text = showsNames ? `${summary}. Waiting for ${formatNames(pendingPeople)}.` : summary;
  return <NoticeStatusLine icon={Users} color="text" text={text} />;
}

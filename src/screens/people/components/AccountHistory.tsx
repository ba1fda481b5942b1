import { useAccountEventPagesInfiniteQuery } from '../../../api/accountPages';
import { describeError } from '../../../api/errorMessages';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Timeline } from '../../../components/ui/Timeline';
import { formatDateTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useServices } from '../../../services/ServicesContext';
import { accountEventAppearances } from '../accountEventAppearances';

interface Props {
  userId: string;
}

/** Who changed the account. It can span sites, so times are in the phone's timezone. */
export function AccountHistory({ userId }: Props) {
  const now = useNow();
  const timezone = useServices().clock.getTimezone();
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useAccountEventPagesInfiniteQuery(userId);

  const entries = currentData?.pages
    .flatMap(page => page.items)
    .map(({ id, kind, at, by_user_name: actorName = 'Server operator' }) => {
      const { label, icon, tone } = accountEventAppearances[kind];
      return {
        id,
        icon,
        tone,
        title: label,
        subtitle: `${actorName} · ${formatDateTime(at, timezone, now)}`,
      };
    });

  return (
    <>
      <SectionHeading title="Changes" />
      {entries && entries.length > 0 && <Timeline entries={entries} />}
      {entries?.length === 0 && (
        <Card>
          <AppText color="textSecondary">Nobody has changed this account yet.</AppText>
        </Card>
      )}
      {hasNextPage && (
        <Button
          compact
          variant="secondary"
          label="Show earlier changes"
          loading={isFetching}
          onPress={fetchNextPage}
        />
      )}
      {!entries && !error && <ListSkeleton />}
      {error && (
        <Banner
          tone="danger"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
    </>
  );
}

import ActivityIcon from 'lucide-react-native/icons/activity';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../../api/generated';
import { NoticeRow } from '../../../components/notices/NoticeRow';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { ChoiceGroup } from '../../../components/ui/ChoiceGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListPage } from '../../../components/ui/ListPage';
import type { Option } from '../../../components/ui/option';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { TextLink } from '../../../components/ui/TextLink';
import { compareNotices, isActiveHold } from '../../../domain/notices';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useCurrentRecords } from '../../../hooks/useRecords';
import { useCrews, usePeople } from '../../../hooks/useReferenceData';
import { useRefresh } from '../../../hooks/useRefresh';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalNotice } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';
import { buildRoster } from '../roster';
import { listActivityRows, listRosterRows, type TeamRow } from '../teamRows';
import { useActivityFeed } from '../useActivityFeed';
import { ActivityRow } from './ActivityRow';
import { MemberRow } from './MemberRow';
import { SupervisorAddButton } from './SupervisorAddButton';
import { TeamHero } from './TeamHero';

type TeamView = 'crews' | 'activity';

const VIEW_OPTIONS: Option<TeamView>[] = [
  { value: 'crews', label: 'Crews' },
  { value: 'activity', label: 'Activity' },
];

/** Further notices are one tap away, so that they do not push the crews off the screen. */
const MAX_LISTED_NOTICE_COUNT = 2;

interface Props {
  site: Site;
  header: ReactNode;
}

export function SiteTeamPage({ site, header }: Props) {
  const navigation = useAppNavigation();
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const nowMs = useNow();
  const { refresh } = useRefresh();
  const [view, setView] = useState<TeamView>('crews');
  const people = usePeople();
  const crews = useCrews();
  const tasks = useCurrentRecords('task');
  const activities = useActivityFeed(site);
  const notices = useCurrentRecords('notice')
    .filter(notice => notice.site_id === site.id && !notice.cleared_at)
    .sort(compareNotices);
  const listedNotices = notices.slice(0, MAX_LISTED_NOTICE_COUNT);

  const roster = useMemo(
    () => buildRoster({ people, crews, tasks }, site, nowMs),
    [people, crews, tasks, site, nowMs],
  );
  const rows = useMemo(
    () =>
      view === 'crews'
        ? listRosterRows(roster)
        : listActivityRows(activities, site.timezone, nowMs),
    [view, roster, activities, site.timezone, nowMs],
  );

  function renderRow({ item: row }: { item: TeamRow }) {
    switch (row.type) {
      case 'heading':
        return <SectionHeading title={row.title} count={row.count} />;
      case 'member':
        return <MemberRow member={row.member} site={site} />;
      case 'activity':
        return <ActivityRow activity={row.activity} />;
    }
  }

  const emptyState =
    view === 'crews' ? (
      <EmptyState
        icon={Users}
        title="No technicians yet"
        message="Invite your crews to see who is on which turbine."
        action={{
          label: 'Invite person',
          onPress: () => navigation.navigate('AccountEditor', { siteId: site.id }),
        }}
      />
    ) : (
      <EmptyState
        icon={ActivityIcon}
        title="A quiet week"
        message="Assignments, completions, reports and failed inspections appear here."
      />
    );

  return (
    <ListPage
      header={header}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.summary}>
          <StaleDataBanner />
          {listedNotices.filter(isActiveHold).map(renderNotice)}
          {roster.length > 0 && <TeamHero members={roster.flatMap(group => group.members)} />}
          {listedNotices.filter(notice => !isActiveHold(notice)).map(renderNotice)}
          {notices.length > MAX_LISTED_NOTICE_COUNT && (
            <TextLink label="See all notices" onPress={() => navigation.navigate('Notices')} />
          )}
          <ChoiceGroup
            hideLabel
            label="Show"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </View>
      }
      ListEmptyComponent={emptyState}
      onRefresh={refresh}
      addButton={isSupervisor && <SupervisorAddButton siteId={site.id} />}
    />
  );
}

function renderNotice(notice: LocalNotice) {
  return <NoticeRow key={notice.id} notice={notice} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});

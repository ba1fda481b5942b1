import { StyleSheet, View } from 'react-native';
import type { ChecklistTemplate } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Inline } from '../../../components/ui/Inline';
import { SelectField } from '../../../components/ui/SelectField';
import { formatSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { spacing } from '../../../theme/metrics';
import { describeSize, getVersionAppearance } from '../templateDescriptions';

interface Props {
  version: ChecklistTemplate;
  /** Every version of the same template, newest first. */
  versions: readonly ChecklistTemplate[];
  onSelectVersion: (versionId: string) => void;
}

export function VersionSummary({ version, versions, onSelectVersion }: Props) {
  const timezone = useSiteTimezone();
  const now = useNow();
  const options = versions.map(
    ({ id, version: versionNumber, published, updated_at, sections }) => ({
      value: id,
      label: `Version ${versionNumber} · ${published ? formatSiteDate(updated_at, timezone, now) : 'Draft'}`,
      description: describeSize(sections),
    }),
  );
  return (
    <View style={styles.summary}>
      <Inline>
        <Badge {...getVersionAppearance(version)} />
        <AppText variant="secondary">{describeSize(version.sections)}</AppText>
      </Inline>
      <AppText role="heading" variant="heading">
        {version.name}
      </AppText>
      {versions.length > 1 && (
        <SelectField
          hideLabel
          label="Versions"
          options={options}
          value={version.id}
          onChange={onSelectVersion}
        />
      )}
      {version.archived && (
        <Banner
          tone="neutral"
          message="This template can’t be chosen for new work. Restore it from the menu."
        />
      )}
      {!version.published && (
        <Banner tone="warning" message="Crews won’t see this version until you publish it." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errorMessages';
import { AddButton } from '../../components/ui/AddButton';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { CardRow } from '../../components/ui/CardRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListPage } from '../../components/ui/ListPage';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { SearchField } from '../../components/ui/SearchField';
import { listLatestVersions } from '../../domain/checklists';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { describeSize, getVersionAppearance } from './templateDescriptions';
import { useTemplateVersions } from './useTemplateVersions';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { versions, error, isLoading, refetch } = useTemplateVersions();
  const [searchText, setSearchText] = useState('');
  const templates = useMemo(() => {
    const matches = listLatestVersions(versions).filter(({ name }) =>
      name.toLowerCase().includes(searchText.trim().toLowerCase()),
    );
    return [
      ...matches.filter(({ archived }) => !archived),
      ...matches.filter(({ archived }) => archived),
    ];
  }, [versions, searchText]);

  function createTemplate() {
    navigation.navigate('TemplateEditor');
  }

  function renderEmptyState() {
    if (versions.length > 0) {
      return (
        <NoMatchesState message="No template has that name." onClear={() => setSearchText('')} />
      );
    }
    if (isLoading) {
      return <ListSkeleton />;
    }
    return (
      <EmptyState
        title="No templates yet"
        message="Write a checklist once and your crews can run it on any turbine."
        action={{ label: 'Create a template', onPress: createTemplate }}
      />
    );
  }

  return (
    <ListPage
      header={<BarHeader title="Templates" subtitle="Checklists for every site" />}
      addButton={<AddButton label="New template" onPress={createTemplate} />}
      onRefresh={refetch}
      data={templates}
      keyExtractor={template => template.template_id}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {error && (
            <Banner
              tone="warning"
              title="Drafts didn’t load"
              message={describeError(error)}
              action={{ label: 'Try again', onPress: refetch }}
            />
          )}
          {versions.length > 0 && (
            <SearchField label="Search templates" value={searchText} onChangeText={setSearchText} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: template }) => (
        <CardRow
          leading={
            <IconTile large icon={ClipboardList} tone={template.archived ? 'neutral' : 'primary'} />
          }
          title={template.name}
          subtitle={describeSize(template.sections)}
          onPress={() =>
            navigation.navigate('TemplateDetail', { templateId: template.template_id })
          }
        >
          <Badge {...getVersionAppearance(template)} />
          <AppText variant="secondary">{`Version ${template.version}`}</AppText>
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});

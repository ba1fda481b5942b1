import PencilLine from 'lucide-react-native/icons/pencil-line';
import { ActionBar } from '../../components/ui/ActionBar';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { ListPage } from '../../components/ui/ListPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { ScreenProps } from '../../navigation/routes';
import { MissingTemplatePage } from './components/MissingTemplatePage';
import { TemplateItemCard } from './components/TemplateItemCard';
import { TemplateMenu } from './components/TemplateMenu';
import { VersionSummary } from './components/VersionSummary';
import { getTemplateRowKey, listTemplateRows } from './templateRows';
import { useTemplateVersions } from './useTemplateVersions';

export function TemplateDetailScreen({ route, navigation }: ScreenProps<'TemplateDetail'>) {
  const { templateId, versionId } = route.params;
  const versions = useTemplateVersions().versions.filter(
    version => version.template_id === templateId,
  );
  const [latestVersion] = versions;
  if (!latestVersion) {
    return <MissingTemplatePage />;
  }
  const version = versions.find(({ id }) => id === versionId) ?? latestVersion;

  function openEditor() {
    // On returning from the editor the screen shows the version that it saved.
    navigation.setParams({ versionId: undefined });
    navigation.navigate('TemplateEditor', { templateId });
  }

  return (
    <ListPage
      header={
        <BarHeader title="Template" subtitle={`Version ${version.version}`}>
          <TemplateMenu version={version} isOnlyVersion={versions.length === 1} />
        </BarHeader>
      }
      footer={
        version === latestVersion &&
        !version.archived && (
          <ActionBar>
            <Button
              icon={PencilLine}
              label={version.published ? 'Edit as new version' : 'Edit draft'}
              onPress={openEditor}
            />
          </ActionBar>
        )
      }
      data={listTemplateRows(version.sections).filter(row => row.kind !== 'addItem')}
      keyExtractor={getTemplateRowKey}
      getItemType={row => row.kind}
      ListHeaderComponent={
        <VersionSummary
          version={version}
          versions={versions}
          onSelectVersion={id => navigation.setParams({ versionId: id })}
        />
      }
      renderItem={({ item: row }) =>
        row.kind === 'item' ? (
          <TemplateItemCard item={row.item} />
        ) : (
          <SectionHeading title={row.section.title} count={row.section.items.length} />
        )
      }
    />
  );
}

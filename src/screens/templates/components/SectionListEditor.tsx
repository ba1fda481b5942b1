import type { FlashListRef } from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem, ChecklistSection } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Inline } from '../../../components/ui/Inline';
import { ListPage } from '../../../components/ui/ListPage';
import type { PageSlots } from '../../../components/ui/Page';
import { useSheetTarget } from '../../../components/ui/useSheetTarget';
import { createId } from '../../../domain/createId';
import { formatCount } from '../../../domain/formatCount';
import { opacities, spacing } from '../../../theme/metrics';
import {
  moveItem,
  moveSection,
  removeItem,
  removeSection,
  saveItem,
  saveSection,
} from '../sectionEdits';
import { describeSize } from '../templateDescriptions';
import {
  getTemplateRowKey,
  listTemplateRows,
  type ItemRow,
  type SectionRow,
  type TemplateRow,
} from '../templateRows';
import { EditableSectionHeading } from './EditableSectionHeading';
import { ItemSheet } from './ItemSheet';
import { RowControls } from './RowControls';
import { SectionSheet } from './SectionSheet';
import { TemplateItemCard } from './TemplateItemCard';

interface Props extends PageSlots {
  sections: ChecklistSection[];
  onChange: (sections: ChecklistSection[]) => void;
  listRef: RefObject<FlashListRef<TemplateRow> | null>;
  /** Set during a save, whose success would discard any change made meanwhile. */
  disabled: boolean;
  /** Shown above the first section. */
  children: ReactNode;
}

/** The page that adds, edits, reorders and removes sections and items. */
export function SectionListEditor({ sections, onChange, disabled, children, ...pageProps }: Props) {
  const rows = useMemo(() => listTemplateRows(sections), [sections]);
  const [isReordering, setIsReordering] = useState(false);
  const itemSheet = useSheetTarget<{ sectionIndex: number; item: ChecklistItem }>();
  const sectionSheet = useSheetTarget<{ sectionIndex: number; title: string }>();
  const removalSheet = useSheetTarget<{ message: string; remainingSections: ChecklistSection[] }>();
  const lastSectionIndex = sections.length - 1;

  function renderSection({ section, sectionIndex }: SectionRow) {
    return (
      <EditableSectionHeading
        title={section.title}
        onRename={() => sectionSheet.openSheet({ sectionIndex, title: section.title })}
      >
        <RowControls
          name={section.title}
          isReordering={isReordering}
          isFirst={sectionIndex === 0}
          isLast={sectionIndex === lastSectionIndex}
          onMove={direction => onChange(moveSection(sections, sectionIndex, direction))}
          onRemove={() =>
            removalSheet.openSheet({
              message: `The section “${section.title}” with ${formatCount(section.items.length, 'item')}.`,
              remainingSections: removeSection(sections, sectionIndex),
            })
          }
        />
      </EditableSectionHeading>
    );
  }

  function renderItem({ item, itemIndex, sectionIndex }: ItemRow) {
    return (
      <TemplateItemCard item={item} onPress={() => itemSheet.openSheet({ sectionIndex, item })}>
        <RowControls
          name={item.text}
          isReordering={isReordering}
          isFirst={sectionIndex === 0 && itemIndex === 0}
          isLast={item === sections[lastSectionIndex]?.items.at(-1)}
          onMove={direction => onChange(moveItem(sections, sectionIndex, itemIndex, direction))}
          onRemove={() =>
            removalSheet.openSheet({
              message: `The item “${item.text}”.`,
              remainingSections: removeItem(sections, item.key),
            })
          }
        />
      </TemplateItemCard>
    );
  }

  function renderRow({ item: row }: { item: TemplateRow }) {
    if (row.kind !== 'addItem') {
      return row.kind === 'item' ? renderItem(row) : renderSection(row);
    }
    return (
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label="Add item"
        accessibilityLabel={`Add item to ${sections[row.sectionIndex]?.title}`}
        onPress={() =>
          itemSheet.openSheet({
            sectionIndex: row.sectionIndex,
            item: { key: createId(), text: '', required: true },
          })
        }
      />
    );
  }

  return (
    <>
      <ListPage
        {...pageProps}
        style={disabled ? styles.disabled : undefined}
        data={rows}
        keyExtractor={getTemplateRowKey}
        getItemType={row => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {children}
            <Inline style={styles.toolbar}>
              <AppText variant="secondary">{describeSize(sections)}</AppText>
              <Chip
                icon={ArrowUpDown}
                label="Reorder"
                selected={isReordering}
                onPress={() => setIsReordering(!isReordering)}
              />
            </Inline>
          </View>
        }
        ListFooterComponent={
          <Button
            variant="text"
            icon={ListPlus}
            label="Add section"
            onPress={() => sectionSheet.openSheet({ sectionIndex: sections.length, title: '' })}
            style={styles.listFooter}
          />
        }
      />
      {itemSheet.target && (
        <ItemSheet
          key={`item:${itemSheet.openCount}`}
          {...itemSheet.target}
          {...itemSheet.sheetProps}
          sections={sections}
          onSave={(sectionIndex, item) => onChange(saveItem(sections, sectionIndex, item))}
        />
      )}
      {sectionSheet.target && (
        <SectionSheet
          key={`section:${sectionSheet.openCount}`}
          {...sectionSheet.target}
          {...sectionSheet.sheetProps}
          onSave={(sectionIndex, title) => onChange(saveSection(sections, sectionIndex, title))}
        />
      )}
      <ConfirmSheet
        {...removalSheet.sheetProps}
        title="Remove from this version?"
        message={removalSheet.target?.message ?? ''}
        confirmLabel="Remove"
        destructive
        onConfirm={() => onChange(removalSheet.target?.remainingSections ?? sections)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled, pointerEvents: 'none' },
  listHeader: { gap: spacing.md },
  toolbar: { justifyContent: 'space-between' },
  listFooter: { marginTop: spacing.md },
});

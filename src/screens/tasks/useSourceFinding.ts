import type { Id, ItemKey } from '../../api/generated';
import { listChecklistItems } from '../../domain/checklists';
import { useRecord } from '../../hooks/useRecord';
import { useTemplate } from '../../hooks/useReferenceData';

/** The failed checklist item that a follow-up task comes from. */
export interface SourceFinding {
  inspectionId: Id;
  itemKey: ItemKey;
  turbineId: Id;
  /** "INS-233", or the checklist's name until the inspection has synced. */
  inspectionLabel: string;
  itemText: string;
  note: string;
}

export function useSourceFinding(inspectionId?: Id, itemKey?: ItemKey) {
  const inspectionResult = useRecord('inspection', inspectionId);
  const inspection = inspectionResult.record;
  const template = useTemplate(inspection?.template_version_id);
  const item = listChecklistItems(template?.sections ?? []).find(({ key }) => key === itemKey);

  const finding: SourceFinding | undefined = inspection &&
    template &&
    item && {
      inspectionId: inspection.id,
      itemKey: item.key,
      turbineId: inspection.turbine_id,
      inspectionLabel: inspection.reference_number ?? template.name,
      itemText: item.text,
      note: inspection.results.find(result => result.item_key === itemKey)?.note ?? '',
    };
  return { finding, inspectionResult };
}

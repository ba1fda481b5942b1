import type { ImportResult } from '../../api/generated';
import type { LocalFile } from '../../services/LocalFile';

export type ColumnMapping = ImportResult['column_mapping'];

/** The multipart field that names the site, model or template version which receives the rows. */
export interface ImportDestination {
  field: 'site_id' | 'model' | 'template_version_id';
  /** Empty until the user has chosen. */
  value: string;
}

/** The user's choices. The server suggests those that are absent. */
export interface ImportChoices {
  file: LocalFile;
  columnMapping?: ColumnMapping;
  windFarm?: string;
}

/** An empty `header` unmaps the field. A column moves from the field that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  fieldName: string,
  header: string,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherName, otherHeader]) => otherName !== fieldName && otherHeader !== header,
  );
  return Object.fromEntries(
    header ? [...otherEntries, [fieldName, header] as const] : otherEntries,
  );
}

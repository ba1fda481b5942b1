import type { ImportRoutes } from './routes';

export const WIND_FARM_FIELD = 'wind_farm';

export interface ImportField {
  /** The field's name in `column_mapping`. */
  name: string;
  label: string;
  isRequired?: boolean;
}

export interface Importer {
  path: string;
  title: string;
  /** The singular name of what one row becomes. */
  rowNoun: string;
  headline: string;
  matchingRule: string;
  fields: ImportField[];
  /** The first row is the header. */
  exampleRows: string[][];
}

export const IMPORTERS: Record<ImportRoutes['Import']['kind'], Importer> = {
  turbines: {
    path: '/turbines/import',
    title: 'Import turbines',
    rowNoun: 'turbine',
    headline: 'Bring in your register',
    matchingRule: 'A turbine whose tag is already at this site is updated. Nothing is deleted.',
    fields: [
      { name: 'tag', label: 'Tag', isRequired: true },
      { name: 'model', label: 'Model' },
      { name: 'serial', label: 'Serial number' },
      { name: WIND_FARM_FIELD, label: 'Wind farm' },
    ],
    exampleRows: [
      ['Tag', 'Model', 'Serial'],
      ['T-01', 'MM92', '41201'],
      ['T-02', 'MM92', '41202'],
    ],
  },
  errorCodes: {
    path: '/error-codes/import',
    title: 'Import codes',
    rowNoun: 'code',
    headline: 'Bring in a code list',
    matchingRule: 'A code that this model already has is updated. Nothing is deleted.',
    fields: [
      { name: 'code', label: 'Code', isRequired: true },
      { name: 'description', label: 'Description', isRequired: true },
    ],
    exampleRows: [
      ['Code', 'Description'],
      ['E-104', 'Pitch battery low'],
      ['3130', 'Pitch lubrication'],
    ],
  },
  checklistItems: {
    path: '/templates/import',
    title: 'Import items',
    rowNoun: 'item',
    headline: 'Bring in your checklist',
    matchingRule: 'An item with the same section and text is updated. Nothing is deleted.',
    fields: [
      { name: 'text', label: 'Item', isRequired: true },
      { name: 'section', label: 'Section' },
      { name: 'required', label: 'Answer required' },
      { name: 'unit', label: 'Unit' },
      { name: 'minimum', label: 'Minimum' },
      { name: 'maximum', label: 'Maximum' },
    ],
    exampleRows: [
      ['Section', 'Item', 'Unit', 'Max'],
      ['Gearbox', 'Oil level', '', ''],
      ['Gearbox', 'Pressure', 'bar', '3.5'],
    ],
  },
};

import { z } from 'zod';
import type { ErrorCodeDefinition } from '../../api/generated';
import { normalizeErrorCode, validateErrorCode } from '../../domain/errorCodes';
import { sortByTag } from '../../domain/turbines';

export interface ModelCatalogue {
  model: string;
  definitions: ErrorCodeDefinition[];
}

export const definitionSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, 'Enter a code')
    .transform(normalizeErrorCode)
    .superRefine((code, context) => {
      const message = validateErrorCode(code);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
  description: z
    .string()
    .trim()
    .min(1, 'Say what the code means')
    .max(500, 'Use at most 500 characters'),
});

export type DefinitionFormValues = z.infer<typeof definitionSchema>;

/** Lists each model that has a turbine or a code, by name. Models match ignoring case. */
export function groupByModel(
  turbineModels: string[],
  definitions: ErrorCodeDefinition[],
): ModelCatalogue[] {
  const catalogues = new Map<string, ModelCatalogue>();
  function getCatalogue(model: string) {
    const catalogue = catalogues.get(model.toLowerCase()) ?? { model, definitions: [] };
    catalogues.set(model.toLowerCase(), catalogue);
    return catalogue;
  }
  turbineModels.filter(model => model !== '').forEach(getCatalogue);
  definitions.forEach(definition => getCatalogue(definition.model).definitions.push(definition));
  return [...catalogues.values()].sort((first, second) => first.model.localeCompare(second.model));
}

/** Returns the definitions that contain every word of `searchText`, with code 20 before 100. */
export function searchDefinitions(
  definitions: ErrorCodeDefinition[],
  searchText: string,
): ErrorCodeDefinition[] {
  const words = searchText.toLowerCase().split(/\s+/);
  const matches = definitions.filter(({ code, description }) =>
    words.every(
      word => code.includes(normalizeErrorCode(word)) || description.toLowerCase().includes(word),
    ),
  );
  return sortByTag(matches.map(definition => ({ tag: definition.code, definition }))).map(
    ({ definition }) => definition,
  );
}

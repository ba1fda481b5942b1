import type { ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SelectField } from '../../../components/ui/SelectField';
import { WIND_FARM_FIELD, type ImportField } from '../importers';
import { assignColumn, type ImportChoices } from '../importRequest';

const UNMAPPED_OPTION = { value: '', label: 'Not in this file' };

interface Props {
  fields: ImportField[];
  /** Supplies the file's columns, and the suggestions that `choices` has not replaced. */
  result: ImportResult;
  choices: ImportChoices;
  showsErrors: boolean;
  onChange: (choices: ImportChoices) => void;
}

export function MappingFields({ fields, result, choices, showsErrors, onChange }: Props) {
  const mapping = choices.columnMapping ?? result.column_mapping;
  const windFarm = choices.windFarm ?? result.wind_farm;
  const columnOptions = result.columns.map(column => ({
    value: column.header,
    label: column.header,
    description: column.sample_values.join(', ') || 'Empty',
  }));

  function selectColumn(fieldName: string, header: string) {
    const columnMapping = assignColumn(mapping, fieldName, header);
    const keepsWindFarm = columnMapping[WIND_FARM_FIELD] === mapping[WIND_FARM_FIELD];
    onChange({ ...choices, columnMapping, windFarm: keepsWindFarm ? choices.windFarm : undefined });
  }

  return (
    <>
      {result.wind_farms.length > 1 && (
        <Card>
          <SelectField
            label="Wind farm to import"
            placeholder="Choose a wind farm"
            hint={`This file lists ${result.wind_farms.length}. The others are skipped.`}
            error={showsErrors && !windFarm ? 'Choose which wind farm to import' : undefined}
            options={result.wind_farms.map(name => ({ value: name, label: name }))}
            value={windFarm}
            onChange={name => onChange({ ...choices, windFarm: name })}
          />
        </Card>
      )}
      <Card>
        <AppText role="heading" variant="cardTitle">
          Which column holds what?
        </AppText>
        {fields.map(({ name, label, isRequired }) => (
          <SelectField
            key={name}
            label={label}
            optional={!isRequired}
            placeholder="Choose a column"
            hint={columnOptions.find(option => option.value === mapping[name])?.description}
            error={showsErrors && isRequired && !mapping[name] ? 'Choose its column' : undefined}
            options={isRequired ? columnOptions : [UNMAPPED_OPTION, ...columnOptions]}
            value={mapping[name] ?? ''}
            onChange={header => selectColumn(name, header)}
          />
        ))}
      </Card>
    </>
  );
}

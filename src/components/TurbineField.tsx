import { useTurbineOptions } from '../hooks/useTurbineOptions';
import type { PickerFieldProps } from './ui/PickerField';
import { SelectField } from './ui/SelectField';

const NO_TURBINE_OPTION = { value: '', label: 'No turbine' };

interface Props extends Partial<PickerFieldProps> {
  /** A turbine ID, or the empty string for none. */
  value: string | undefined;
  onChange: (turbineId: string) => void;
  /** Offers only this site's turbines. A saved record never changes its site. */
  siteId?: string;
}

export function TurbineField({ siteId, ...fieldProps }: Props) {
  const options = useTurbineOptions(siteId);

  return (
    <SelectField
      label="Turbine"
      placeholder="Choose a turbine"
      options={fieldProps.optional ? [NO_TURBINE_OPTION, ...options] : options}
      {...fieldProps}
    />
  );
}

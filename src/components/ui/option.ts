import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme/themes';

/** One choice in a sheet, a select field or a choice group. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in sheets, which search also matches. */
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** Returns the options whose label or description contains every word of `searchText`. */
export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  searchText: string,
): Option<Value>[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const optionText = `${label} ${description}`.toLowerCase();
    return words.every(word => optionText.includes(word));
  });
}

/** Whether there are too many options to scan without a search field. */
export function needsSearch(options: readonly Option[]): boolean {
  return options.length > 8;
}

import { needsSearch, type Option } from './option';
import { OptionList } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

interface Props<Value extends string> extends SheetProps {
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after the sheet has closed, so it may open another. */
  onSelect: (value: Value) => unknown;
}

/** Chooses one option. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onClosed={runPendingAction}
      scrollable={false}
      fullHeight={needsSearch(options)}
    >
      <OptionList
        options={options}
        selectedValues={new Set([value])}
        optionRole="radio"
        onPress={selectedValue => closeWithAction(() => onSelect(selectedValue))}
      />
    </Sheet>
  );
}

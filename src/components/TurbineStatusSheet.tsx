import type { Turbine, TurbineStatus } from '../api/generated';
import { useFieldCommands } from '../hooks/useFieldCommands';
import { listAppearanceOptions, turbineStatusAppearances } from '../theme/appearances';
import { useErrorToast } from './sync/useErrorToast';
import { OptionSheet } from './ui/OptionSheet';
import { useToast } from './ui/useToast';

const STATUS_OPTIONS = listAppearanceOptions(turbineStatusAppearances);

interface Props {
  turbine: Turbine;
  visible: boolean;
  /** Defaults to "Status of T-07". */
  title?: string;
  onClose: () => void;
}

/** Changes a turbine's status, with or without a connection. */
export function TurbineStatusSheet({
  turbine,
  title = `Status of ${turbine.tag}`,
  ...sheetProps
}: Props) {
  const { setTurbineStatus } = useFieldCommands();
  const showToast = useToast();
  const showError = useErrorToast();

  async function saveStatus(status: TurbineStatus) {
    if (status === turbine.status) {
      return;
    }
    try {
      await setTurbineStatus(turbine.id, status);
      showToast(`${turbine.tag} is now ${turbineStatusAppearances[status].label.toLowerCase()}`);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <OptionSheet
      title={title}
      options={STATUS_OPTIONS}
      value={turbine.status}
      onSelect={saveStatus}
      {...sheetProps}
    />
  );
}

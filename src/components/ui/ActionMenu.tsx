import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** Use `danger` for a destructive action. */
  tone?: Tone;
  disabled?: boolean;
  /** Called after the sheet has closed, so it may open another. */
  onPress: () => unknown;
}

interface Props extends SheetProps {
  actions: readonly MenuAction[];
}

/** A sheet that lists actions. */
export function ActionMenu({ actions, ...sheetProps }: Props) {
  const { closeWithAction, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={runPendingAction}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            disabled={action.disabled}
            trailing={null}
            onPress={() => closeWithAction(action.onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}

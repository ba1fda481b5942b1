import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeError } from '../../../api/errorMessages';
import type { Account } from '../../../api/generated';
import { Banner } from '../../../components/ui/Banner';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useSheetTarget } from '../../../components/ui/useSheetTarget';
import { useTheme } from '../../../theme/useTheme';
import { listAccountActions, type AccountAction, type AccountCommand } from '../accountActions';
import { useAccountCommands } from '../useAccountCommands';

interface Props {
  account: Account;
}

/** What a supervisor can do to another person's access. Each action is confirmed first. */
export function AccountActions({ account }: Props) {
  const { colors } = useTheme();
  const commands = useAccountCommands(account.user);
  const { target: chosenAction, openSheet, sheetProps } = useSheetTarget<AccountAction>();
  const [runningCommand, setRunningCommand] = useState<AccountCommand>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runCommand(command: AccountCommand) {
    setErrorMessage(undefined);
    setRunningCommand(command);
    await commands[command]().catch((error: unknown) => setErrorMessage(describeError(error)));
    setRunningCommand(undefined);
  }

  return (
    <>
      <SectionHeading title="Access" />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <RowGroup>
        {listAccountActions(account).map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            trailing={
              action.command === runningCommand ? (
                <ActivityIndicator color={colors.primary} />
              ) : undefined
            }
            disabled={runningCommand !== undefined}
            onPress={() => openSheet(action)}
          />
        ))}
      </RowGroup>
      {chosenAction && (
        <ConfirmSheet
          {...sheetProps}
          destructive={chosenAction.tone === 'danger'}
          title={`${chosenAction.label}?`}
          message={chosenAction.describeConsequence(account.user.display_name)}
          confirmLabel={chosenAction.confirmLabel}
          onConfirm={() => runCommand(chosenAction.command)}
        />
      )}
    </>
  );
}

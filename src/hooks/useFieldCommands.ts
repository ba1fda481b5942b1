import type { FieldCommands } from '../sync/commands/createFieldCommands';
import { useWorkspace } from './useRuntime';

/** Each command resolves once stored on the device, and rejects when storage fails. */
export function useFieldCommands(): FieldCommands {
  return useWorkspace().commands;
}

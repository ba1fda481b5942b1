export type ErrorCodeRoutes = {
  ErrorCodes: undefined;
  /** Edits `definitionId`, or adds a code to `model`. */
  ErrorCodeEditor: { model: string; definitionId?: string };
};

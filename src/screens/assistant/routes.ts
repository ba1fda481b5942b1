export type AssistantRoutes = {
  /** The assistant outside its tab, opened from a task or a turbine. */
  Assistant: { turbineId?: string; question?: string } | undefined;
};

export type TaskRoutes = {
  TaskDetail: { taskId: string };
  /** Edits `taskId`, or creates a task that the other parameters prefill. */
  TaskEditor:
    | { taskId?: string; turbineId?: string; sourceInspectionId?: string; sourceItemKey?: string }
    | undefined;
};

export type DayLogRoutes = {
  /** The day log outside the technician's tab, where a supervisor can choose the person. */
  DayLog: { userId?: string; date?: string } | undefined;
  DayLogEditor: { entryId?: string; turbineId?: string; date?: string } | undefined;
  DayLogDetail: { entryId: string };
};

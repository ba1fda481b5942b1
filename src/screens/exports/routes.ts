export type ExportRoutes = {
  HoursExport: undefined;
};

export type TurbineRoutes = {
  Turbines: undefined;
  TurbineDetail: { turbineId: string };
  TurbineEditor: { turbineId?: string; siteId?: string } | undefined;
};

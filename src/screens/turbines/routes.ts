export type TurbineRoutes = {
  Turbines: { siteId: string } | undefined;
  TurbineDetail: { turbineId: string };
  TurbineEditor: { turbineId?: string; siteId?: string } | undefined;
};

export type SiteRoutes = {
  Sites: undefined;
  SiteDetail: { siteId: string };
  SiteEditor: { siteId?: string };
  CrewDetail: { crewId: string };
};

export type ReviewRoutes = {
  ReviewQueue: { siteId?: string } | undefined;
};

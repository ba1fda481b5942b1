export type ReviewRoutes = {
  ReviewQueue: undefined;
};

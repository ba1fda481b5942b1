export type PlanningRoutes = {
  ServicePlans: undefined;
};

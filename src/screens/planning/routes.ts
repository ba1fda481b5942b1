export type PlanningRoutes = {
  ServicePlans: undefined;
  ServicePlanDetail: { planId: string };
  /** Edits the repeating service `planId`, or plans a service at `siteId`. */
  ServicePlanEditor: { planId?: string; siteId?: string };
};

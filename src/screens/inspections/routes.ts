export type InspectionRoutes = {
  /** Resumes `inspectionId`, or asks for whatever the other parameters leave open and starts one. */
  InspectionRun: { inspectionId?: string; taskId?: string; turbineId?: string } | undefined;
  InspectionDetail: { inspectionId: string };
};

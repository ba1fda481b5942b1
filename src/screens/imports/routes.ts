export type ImportRoutes = {
  Import:
    | { kind: 'turbines'; siteId?: string }
    | { kind: 'errorCodes'; model: string }
    | { kind: 'checklistItems'; templateVersionId: string };
};

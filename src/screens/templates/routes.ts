export type TemplateRoutes = {
  Templates: undefined;
  /** Shows `versionId`, or else the template's newest version. */
  TemplateDetail: { templateId: string; versionId?: string };
  /** Continues from the newest version of `templateId`, or creates a template. */
  TemplateEditor: { templateId?: string } | undefined;
};

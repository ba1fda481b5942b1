export type TemplateRoutes = {
  Templates: undefined;
};

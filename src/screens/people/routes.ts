export type PeopleRoutes = {
  People: undefined;
};

import { RootStack } from '../RootStack';

export const siteScreens = <RootStack.Group>{null}</RootStack.Group>;

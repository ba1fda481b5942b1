import { RootStack } from '../RootStack';

export const syncScreens = <RootStack.Group>{null}</RootStack.Group>;

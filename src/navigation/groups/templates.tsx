import { RootStack } from '../RootStack';

export const templateScreens = <RootStack.Group>{null}</RootStack.Group>;

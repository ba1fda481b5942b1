import { RootStack } from '../RootStack';

export const planningScreens = <RootStack.Group>{null}</RootStack.Group>;

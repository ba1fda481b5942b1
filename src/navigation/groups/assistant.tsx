import { RootStack } from '../RootStack';

export const assistantScreens = <RootStack.Group>{null}</RootStack.Group>;

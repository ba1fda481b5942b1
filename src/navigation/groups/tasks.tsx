import { RootStack } from '../RootStack';

export const taskScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from '../RootStack';

export const dayLogScreens = <RootStack.Group>{null}</RootStack.Group>;

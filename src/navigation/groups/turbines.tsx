import { RootStack } from '../RootStack';

export const turbineScreens = <RootStack.Group>{null}</RootStack.Group>;

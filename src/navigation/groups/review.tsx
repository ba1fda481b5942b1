import { RootStack } from '../RootStack';

export const reviewScreens = <RootStack.Group>{null}</RootStack.Group>;

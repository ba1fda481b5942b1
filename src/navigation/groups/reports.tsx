import { RootStack } from '../RootStack';

export const reportScreens = <RootStack.Group>{null}</RootStack.Group>;

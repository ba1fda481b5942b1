import { RootStack } from '../RootStack';

export const inspectionScreens = <RootStack.Group>{null}</RootStack.Group>;

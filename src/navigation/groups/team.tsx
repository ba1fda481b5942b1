import { RootStack } from '../RootStack';

export const teamScreens = <RootStack.Group>{null}</RootStack.Group>;

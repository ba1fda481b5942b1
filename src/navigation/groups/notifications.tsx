import { RootStack } from '../RootStack';

export const notificationScreens = <RootStack.Group>{null}</RootStack.Group>;

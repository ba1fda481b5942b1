import { RootStack } from '../RootStack';

export const peopleScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from '../RootStack';

export const noticeScreens = <RootStack.Group>{null}</RootStack.Group>;

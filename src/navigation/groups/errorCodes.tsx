import { RootStack } from '../RootStack';

export const errorCodeScreens = <RootStack.Group>{null}</RootStack.Group>;

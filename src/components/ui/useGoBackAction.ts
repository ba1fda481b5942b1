import { useNavigation } from '@react-navigation/native';
import type { LabelledAction } from './TextLink';

/** The next action of a screen that has nothing to show. */
export function useGoBackAction(): LabelledAction {
  const navigation = useNavigation();
  return { label: 'Go back', onPress: () => navigation.goBack() };
}

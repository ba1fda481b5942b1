import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { ThemeProvider } from './ThemeProvider';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s preference to native views as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  render(<ThemeProvider preference={preference}>{null}</ThemeProvider>);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

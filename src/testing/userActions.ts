import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('react-native-video', () => 'Video');

const SOURCE = {
  uri: 'https://uptower.test/attachments/1',
  headers: { Authorization: 'Bearer token' },
};

it('streams with the headers of its source', () => {
  render(<DeviceVideoPlayer source={SOURCE} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', SOURCE);
});

it('reports a playback failure', () => {
  const onError = jest.fn();
  render(<DeviceVideoPlayer source={SOURCE} onError={onError} />);

  fireEvent(screen.root, 'error', { error: { code: 401 } });

  expect(onError).toHaveBeenCalledWith(new Error('video playback failed: {"code":401}'));
});

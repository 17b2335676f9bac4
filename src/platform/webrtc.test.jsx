import { render, screen } from '@testing-library/react-native';
import { permissions } from 'react-native-webrtc';

import { webrtc } from './webrtc';

jest.mock('react-native-webrtc', () => ({
  permissions: { request: jest.fn() },
  RTCView: 'RTCView',
}));

const stream = { toURL: () => 'stream-tag', release: jest.fn() };

it.each([true, false])(
  'resolves a permission request with isGranted=%s',
  async isGranted => {
    permissions.request.mockResolvedValue(isGranted);

    await expect(webrtc.requestPermission('camera')).resolves.toBe(isGranted);
    expect(permissions.request).toHaveBeenLastCalledWith({ name: 'camera' });
  },
);

it('frees the native stream', () => {
  webrtc.releaseStream(stream);

  expect(stream.release).toHaveBeenCalledWith();
});

it('draws a mirrored overlay above other video', async () => {
  await render(<webrtc.VideoView stream={stream} mirrored overlay />);

  expect(screen.root.props).toMatchObject({
    streamURL: 'stream-tag',
    mirror: true,
    zOrder: 1,
  });
});

import { watchWebcam } from '@/services/camera/browser/watch';

test('a webcam that opens only after he has left is turned off again', async () => {
  const track = { stop: jest.fn() };
  const mediaDevices = { getUserMedia: async () => ({ getTracks: () => [track] }) };
  Object.defineProperty(globalThis, 'navigator', { value: { mediaDevices } });
  const watching = new AbortController();
  const onFault = jest.fn();

  const watched = watchWebcam({}, { signal: watching.signal, onFault });
  watching.abort();
  await watched;
  expect(track.stop).toHaveBeenCalled();
  expect(onFault).not.toHaveBeenCalled();
});

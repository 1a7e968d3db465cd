import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraScanner } from '@/device/CameraScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

function renderScanner({ isTorchOn = false } = {}) {
  const handlers = { onReady: jest.fn(), onDetect: jest.fn(), onError: jest.fn() };
  render(<CameraScanner isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

it('scans only QR codes, with the back camera', () => {
  renderScanner();

  expect(screen.root.props).toMatchObject({ facing: 'back', barcodeScannerSettings: { barcodeTypes: ['qr'] } });
});

it.each([true, false])('sets enableTorch to %s', (isTorchOn) => {
  renderScanner({ isTorchOn });

  expect(screen.root).toHaveProp('enableTorch', isTorchOn);
});

it('reports the encoded text of an Android detection, not its display value', () => {
  const { onDetect } = renderScanner();

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: '0211234', raw: 'tel:0211234' });

  expect(onDetect.mock.calls).toEqual([['tel:0211234']]);
});

it('reports the data of an iOS detection, which has no raw field', () => {
  const { onDetect } = renderScanner();

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'PKR1|KJ23X93F|1' });

  expect(onDetect.mock.calls).toEqual([['PKR1|KJ23X93F|1']]);
});

it('calls onReady when the camera opens', () => {
  const { onReady } = renderScanner();

  fireEvent(screen.root, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('passes the message of a mount error to onError', () => {
  const { onError } = renderScanner();

  fireEvent(screen.root, 'mountError', { message: 'Camera session was reset' });

  expect(onError.mock.calls).toEqual([['Camera session was reset']]);
});

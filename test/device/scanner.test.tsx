import { screen } from '@testing-library/react-native';

import { buildShareLink } from '@/domain/formats/share-link';

import { nativeModules, writeFile } from './support/native-modules';
import { launchProductionApp } from './support/production-app';
import { press, runAndSettle } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { TODAY } from '../support/test-device';

const { ExpoCamera, ExpoDocumentPicker, ExponentImagePicker } = nativeModules;
const link = buildShareLink(buildPortfolio(), TODAY);

beforeEach(() => launchProductionApp({ url: 'lindling://scan' }));

function emitCameraEvent(handlerName, nativeEvent) {
  const nativeView = screen.UNSAFE_root.find(
    ({ type, props }) => typeof type === 'string' && 'onMountError' in props,
  );
  return runAndSettle(() => nativeView.props[handlerName]({ nativeEvent }));
}

function listTexts() {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

describe('the camera', () => {
  it('opens the preview of a scanned code', async () => {
    await emitCameraEvent('onBarcodeScanned', { type: 'qr', data: link });

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('stays on after a session reset', async () => {
    await emitCameraEvent('onMountError', { message: 'Camera session was reset' });

    expect(screen.getByLabelText('Camera picture')).toBeOnTheScreen();
  });

  it('is reported as unavailable when it cannot start', async () => {
    await emitCameraEvent('onMountError', { message: 'Camera could not be started - in use' });

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });
});

describe('a picked image', () => {
  beforeEach(() => {
    ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///mock/cache/ImagePicker/code.jpeg' }],
    });
  });

  it('opens the preview', async () => {
    ExpoCamera.scanFromURLAsync.mockResolvedValue([{ data: link }]);

    await press('Choose a picture');

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('is explained when it has no code', async () => {
    await press('Choose a picture');

    expect(screen.getByText(/No Lindling code was found/)).toBeOnTheScreen();
  });

  it('names the Play Store when ML Kit is unavailable', async () => {
    ExpoCamera.scanFromURLAsync.mockRejectedValue(
      new Error(
        'MLKit is not available on this device. Barcode scanning requires Google Play Services.',
      ),
    );

    await press('Choose a picture');

    expect(screen.getByText(/needs the Google Play Store.*the file or the link/)).toBeOnTheScreen();
  });
});

it('opens the preview of a picked file', async () => {
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeFile('file:///mock/cache/DocumentPicker/1.lindling', link) }],
  });

  await press('Choose a file');

  expect(screen.getByText('Import')).toBeOnTheScreen();
});

it.each(['Choose a file', 'Choose a picture'])(
  'leaves the screen unchanged when "%s" is cancelled',
  async (label) => {
    const initialTexts = listTexts();

    await press(label);

    expect(listTexts()).toEqual(initialTexts);
  },
);

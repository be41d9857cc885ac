import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildShareLink } from '@/domain/formats/share-link';

import { nativeModules } from './support/native-modules';
import { launchProductionApp } from './support/production-app';
import { press } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { TODAY } from '../support/test-device';

const { ActionSheetManager, ExpoSharing, RNSVGSvgViewModule } = nativeModules;

beforeEach(() =>
  launchProductionApp({ url: 'lindling://edit/family/share', portfolios: [buildPortfolio()] }),
);

function getSharedFile() {
  return new File(ExpoSharing.shareAsync.mock.lastCall[0]);
}

describe('the file', () => {
  it('has the registered extension and types', async () => {
    await press('Send as a file');

    expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(
      'file:///mock/cache/Grandma-Grandpa-2026-06-10.lindling',
      { mimeType: 'application/vnd.lindling', UTI: 'app.lindling.share' },
    );
  });

  it('contains only the link', async () => {
    await press('Send as a file');

    expect(await getSharedFile().text()).toBe(buildShareLink(buildPortfolio(), TODAY));
  });

  it('needs a confirmation, because expo-sharing does not report a cancel', async () => {
    await press('Send as a file');

    expect(screen.getByText('Did you send it?')).toBeOnTheScreen();
  });
});

describe('the image', () => {
  beforeEach(() => press('As a picture'));

  it('is rendered at 1080 × 1596 pixels on a screen with scale 3', async () => {
    await press('Send picture');

    expect(RNSVGSvgViewModule.toDataURL.mock.lastCall[1]).toEqual(
      Platform.select({ ios: { width: 360, height: 532 }, android: { width: 1080, height: 1596 } }),
    );
  });

  if (Platform.OS === 'ios') {
    it('is laid out at the size of the PNG, at which iOS draws it', () => {
      expect(screen.UNSAFE_getByProps({ viewBox: '0 0 1080 1596' }).props).toMatchObject({
        width: 360,
        height: 532,
      });
    });
  }

  it('is shared as the decoded PNG', async () => {
    await press('Send picture');

    expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  it('reports a rendering that returns no data', async () => {
    RNSVGSvgViewModule.toDataURL.mockImplementation((_tag, _size, callback) => callback());

    await press('Send picture');

    expect(screen.getByText('Sharing did not work. Try again.')).toBeOnTheScreen();
  });
});

describe('the link', () => {
  if (Platform.OS === 'ios') {
    it('counts as shared after a completed activity', async () => {
      await press('As a link');

      expect(screen.getByText('Shared')).toBeOnTheScreen();
    });

    it('stays unshared after a cancel, without a confirmation', async () => {
      ActionSheetManager.showShareActionSheetWithOptions.mockImplementation(
        (_options, _onError, onComplete) => onComplete(false, null),
      );

      await press('As a link');

      expect(screen.getByText('They have scanned it')).toBeOnTheScreen();
      expect(screen.queryByText('Did you send it?')).toBeNull();
    });
  } else {
    it('needs a confirmation, because Android reports sharedAction for a cancel too', async () => {
      await press('As a link');

      expect(screen.getByText('Did you send it?')).toBeOnTheScreen();
    });
  }
});

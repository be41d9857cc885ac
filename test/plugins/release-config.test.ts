import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SHARE_FILE_MIME_TYPE } from '@/domain/formats/share-file';

type ManifestElement = { $: Record<string, string> };

const PROJECT_ROOT = path.join(__dirname, '../..');

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  return JSON.parse(output);
}

function getElementNames(
  elements: ManifestElement[],
  attribute: string,
  value: string | undefined,
) {
  return elements
    .filter(({ $ }) => $[attribute] === value)
    .map(({ $ }) => $['android:name'])
    .sort();
}

function getUsageDescriptions(infoPlist: object) {
  return Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
}

function readIosStrings(locale: string) {
  return JSON.parse(readFileSync(path.join(PROJECT_ROOT, config.locales[locale]), 'utf8')).ios;
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it('turns the sitemap route off', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

describe('Android', () => {
  it('requests only the permissions in use', () => {
    expect(getElementNames(manifest['uses-permission'], 'tools:node', undefined)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the unused permissions of libraries', () => {
    expect(getElementNames(manifest['uses-permission'], 'tools:node', 'remove')).toEqual([
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the components that upload ML Kit usage reports', () => {
    expect(
      getElementNames([...application.service, ...application.receiver], 'tools:node', 'remove'),
    ).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
  });

  it('removes the download request for the scanner UI of Play services', () => {
    expect(getElementNames(application['meta-data'], 'tools:node', 'remove')).toEqual([
      'com.google.mlkit.vision.DEPENDENCIES',
    ]);
  });

  it('does not require a camera', () => {
    expect(getElementNames(manifest['uses-feature'], 'android:required', 'false')).toEqual([
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ]);
  });

  it('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('turns over-the-air updates off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('registers the lindling scheme', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'lindling' } }] }),
    );
  });

  it('opens content URIs of both attachment types, whatever their path', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
        data: [
          { $: { 'android:scheme': 'content', 'android:mimeType': SHARE_FILE_MIME_TYPE } },
          { $: { 'android:scheme': 'content', 'android:mimeType': 'application/octet-stream' } },
        ],
      }),
    );
  });

  it.each(['fontScale', 'density', 'orientation'])(
    'keeps the activity when %s changes',
    (configChange) => {
      expect(application.activity[0].$['android:configChanges'].split('|')).toContain(configChange);
    },
  );
});

describe('iOS', () => {
  it('declares only camera and photo library usage', () => {
    expect(getUsageDescriptions(ios.infoPlist)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('camera'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('picture'),
    });
  });

  it('uses the English permission texts as the default', () => {
    expect(getUsageDescriptions(ios.infoPlist)).toEqual(readIosStrings('en'));
  });

  it('has German permission texts', () => {
    expect(readIosStrings('de')).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Kamera'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Bild'),
    });
  });

  it('turns over-the-air updates off', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('registers the lindling scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lindling');
  });

  it('exports the type of .lindling files', () => {
    expect(ios.infoPlist.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: 'app.lindling.share',
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['lindling'],
          'public.mime-type': [SHARE_FILE_MIME_TYPE],
        },
      },
    ]);
  });

  it('owns the type of .lindling files', () => {
    expect(ios.infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: ['app.lindling.share'] },
    ]);
  });

  it('receives a copy of a file, whose size is readable without a security scope', () => {
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('adopts the scene life cycle with the delegate that forwards URLs', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });
});

import { Platform } from 'react-native';
import * as z from 'zod';

import { FAKE_PROVIDER_MODES, type FakeProviderMode } from './fake-market/fake-price-source';

// Read once, because the router removes the query at its first navigation.
const launchQuery = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');

/** 'yahoo' keeps the real adapter. */
export function readPriceMode(): FakeProviderMode | 'yahoo' {
  return z
    .enum([...FAKE_PROVIDER_MODES, 'yahoo'])
    .parse(launchQuery.get('prices') ?? process.env.EXPO_PUBLIC_PRICES ?? 'normal');
}

const CAMERA_MODES = ['working', 'denied', 'missing'] as const;

export function readCameraMode(): (typeof CAMERA_MODES)[number] {
  return z.enum(CAMERA_MODES).parse(launchQuery.get('camera') ?? 'working');
}

export function readFontScale(): number {
  return z.coerce
    .number()
    .positive()
    .parse(launchQuery.get('fontScale') ?? 1);
}

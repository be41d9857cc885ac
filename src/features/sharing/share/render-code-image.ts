import { PixelRatio, Platform } from 'react-native';
import type { Svg } from 'react-native-svg';

import { decodeBase64 } from '@/domain/formats/base64';

/** In pixels: within the 1,600 to which messengers downscale, and divisible by each iOS screen scale. */
export const IMAGE_SIZE = { width: 1080, height: 1596 };

/** Resolves to a PNG. `svg` must be on screen: Android defers the callback until it has been drawn. */
export async function renderCodeImage(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  // toDataURL takes points on iOS, and pixels on Android.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: IMAGE_SIZE.width / scale, height: IMAGE_SIZE.height / scale };
  return decodeBase64(await new Promise<string>((resolve) => svg.toDataURL(resolve, size)));
}

import { PixelRatio, Platform } from 'react-native';
import type { Svg } from 'react-native-svg';

import { decodeBase64 } from '@/domain/formats/base64';

/** In pixels: within the 1,600 to which messengers downscale, and divisible by each iOS screen scale. */
export const IMAGE_SIZE = { width: 1080, height: 1596 };

export function scaleImageSize(scale: number): typeof IMAGE_SIZE {
  return {
    width: Math.round(IMAGE_SIZE.width * scale),
    height: Math.round(IMAGE_SIZE.height * scale),
  };
}

/** On iOS, toDataURL takes points, and draws the Svg at its layout size whatever the size of the PNG. */
export const REQUIRED_LAYOUT_SCALE = Platform.OS === 'ios' ? 1 / PixelRatio.get() : undefined;

/** Resolves to a PNG. `svg` must be on screen: Android defers the callback until it has been drawn. */
export async function renderCodeImage(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const size = scaleImageSize(REQUIRED_LAYOUT_SCALE ?? 1);
  return decodeBase64(await new Promise<string>((resolve) => svg.toDataURL(resolve, size)));
}

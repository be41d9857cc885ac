import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './metrics';
import { useTheme } from './theme-context';

/** Below this content width, divided by the font scale, side-by-side parts stack. */
const MIN_ROW_WIDTH = 290;
/** Below this content width, divided by the font scale, a row gives its tile's width to the text. */
const MIN_TILED_ROW_WIDTH = 245;
/** Below this content width, two header buttons fit side by side only with reduced padding. */
const MIN_PADDED_WIDTH = 340;
/** Up to this font scale, a tablet keeps two columns in portrait. iOS's nearest step is 1.35. */
const MAX_PORTRAIT_TABLET_SCALE = 1.36;
const MIN_PINNED_FOOTER_HEIGHT = 500;
/** The same limit for the window height divided by the font scale. */
const MIN_SCALED_PINNED_FOOTER_HEIGHT = 300;

/** Set by the split view. Null means that the screen has the whole window. */
export const PaneWidthContext = createContext<number | null>(null);

/** Set for a page with two columns, and for each of them. Null means one centred column. */
export const ContentWidthContext = createContext<number | null>(null);

export type Layout = {
  paneWidth: number;
  /** True when the window has room for two columns at the current font scale. */
  isTablet: boolean;
  isInSplitView: boolean;
  /** True when both columns belong to this screen. */
  hasTwoColumns: boolean;
  /** The width of a screen's column, inside its margins. */
  contentWidth: number;
  /** The width inside a card's padding and border. */
  cardContentWidth: number;
  isStacked: boolean;
  hasRoomForTiles: boolean;
  isNarrow: boolean;
  /** A phone in landscape, where buttons pinned above the keyboard would hide the field. */
  isShort: boolean;
};

export function useLayout(): Layout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const splitPaneWidth = use(PaneWidthContext);
  const paneWidth = splitPaneWidth ?? window.width - insets.left - insets.right;
  const isTablet =
    window.width / (fontScale <= MAX_PORTRAIT_TABLET_SCALE ? 1 : fontScale) >=
    sizes.minTwoColumnWidth;
  const contentWidth =
    use(ContentWidthContext) ?? Math.min(paneWidth - 2 * spacing.lg, sizes.maxColumnWidth);
  return {
    paneWidth,
    isTablet,
    isInSplitView: splitPaneWidth !== null,
    hasTwoColumns: isTablet && splitPaneWidth === null,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (spacing.xl + 1),
    isStacked: contentWidth / fontScale < MIN_ROW_WIDTH,
    hasRoomForTiles: contentWidth / fontScale >= MIN_TILED_ROW_WIDTH,
    isNarrow: contentWidth < MIN_PADDED_WIDTH,
    isShort:
      window.height <
      Math.max(MIN_PINNED_FOOTER_HEIGHT, MIN_SCALED_PINNED_FOOTER_HEIGHT * fontScale),
  };
}

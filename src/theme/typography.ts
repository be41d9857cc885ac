/** One family per weight: Android does not pick a weight from a family that is loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const typography = {
  display: {
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1.2,
    fontFamily: fontFamilies.extraBold,
  },
  hero: { fontSize: 34, lineHeight: 42, letterSpacing: -0.6, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.2, fontFamily: fontFamilies.bold },
  body: { fontSize: 20, lineHeight: 28, letterSpacing: 0, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 20, lineHeight: 28, letterSpacing: 0, fontFamily: fontFamilies.semiBold },
  label: { fontSize: 18, lineHeight: 24, letterSpacing: 0, fontFamily: fontFamilies.regular },
  labelStrong: {
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: 0,
    fontFamily: fontFamilies.semiBold,
  },
  caption: { fontSize: 16, lineHeight: 22, letterSpacing: 0, fontFamily: fontFamilies.regular },
  captionStrong: {
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
    fontFamily: fontFamilies.semiBold,
  },
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

export function scaleTypography(
  variant: TextVariant,
  scale: number,
): (typeof typography)[TextVariant] {
  const style = typography[variant];
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
    letterSpacing: style.letterSpacing * scale,
  };
}

/** Upper bounds of Inter's advance widths, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,'’]/.test(character)) return 0.32;
  // CJK characters and emoji, which come from a system font.
  if (/[\u{2600}-\u{3FFFF}]/u.test(character)) return 1.25;
  if (character === '1') return 0.48;
  if (/[%▲▼▬MW]/.test(character)) return 1.05;
  if (/[mw]/.test(character)) return 0.9;
  if (/[fijlrt]/.test(character)) return 0.4;
  if (/[a-z]/.test(character)) return 0.58;
  return /[A-Z]/.test(character) ? 0.75 : 0.68;
}

/** Estimates the width of a figure or a short label at font scale 1, without a layout pass. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const { fontSize, letterSpacing } = typography[variant];
  return [...text].reduce(
    (width, character) => width + estimateCharacterWidth(character) * fontSize + letterSpacing,
    0,
  );
}

/** The system fonts are narrower than Inter, so for them it is an upper bound. */
export function estimateWidthInEm(text: string): number {
  return estimateTextWidth(text, 'body') / typography.body.fontSize;
}

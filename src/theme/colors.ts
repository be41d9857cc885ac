const light = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  onSurface: '#0F172A',
  onSurfaceVariant: '#414E63',
  outline: '#7C8AA0',
  outlineVariant: '#E2E8F0',
  accent: '#1A44C2',
  onAccent: '#FFFFFF',
  accentContainer: '#EFF6FF',
  gain: '#125C2E',
  gainContainer: '#DCFCE7',
  loss: '#961616',
  lossContainer: '#FEE2E2',
  warning: '#78350F',
  warningContainer: '#FEF3C7',
  scrim: '#0F172A99',
  transparent: '#00000000',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#09090B',
  surface: '#18181B',
  surfaceVariant: '#27272A',
  onSurface: '#FAFAFA',
  onSurfaceVariant: '#BDBDC6',
  outline: '#71717A',
  outlineVariant: '#303034',
  accent: '#8AB8FF',
  onAccent: '#09090B',
  accentContainer: '#14213F',
  gain: '#4ADE80',
  gainContainer: '#12351F',
  loss: '#FDA4AF',
  lossContainer: '#3A171B',
  warning: '#FBBF24',
  warningContainer: '#3A2A0F',
  scrim: '#000000B3',
  transparent: '#00000000',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** A content colour and the container that it is readable on. */
export const tones = {
  accent: { content: 'accent', container: 'accentContainer' },
  gain: { content: 'gain', container: 'gainContainer' },
  loss: { content: 'loss', container: 'lossContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  neutral: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
} satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

/** `content` is for text on `container`, which is the tree's ground. */
export type GrandchildColors = { tree: string; content: string; container: string };

export const grandchildColors: Record<ColorScheme, GrandchildColors[]> = {
  light: [
    { tree: '#EA580C', content: '#7C2D12', container: '#FFEDD5' },
    { tree: '#8B5CF6', content: '#5B21B6', container: '#EDE9FE' },
    { tree: '#0284C7', content: '#0C4A6E', container: '#E0F2FE' },
    { tree: '#DB2777', content: '#831843', container: '#FCE7F3' },
    { tree: '#0D9488', content: '#134E4A', container: '#CCFBF1' },
    { tree: '#B7790B', content: '#713F12', container: '#FEF9C3' },
  ],
  dark: [
    { tree: '#EA580C', content: '#FDBA74', container: '#3A2416' },
    { tree: '#8B5CF6', content: '#D8C7FF', container: '#2A1F4A' },
    { tree: '#0284C7', content: '#7DD3FC', container: '#0F2A3D' },
    { tree: '#DB2777', content: '#F9A8D4', container: '#3B1528' },
    { tree: '#0D9488', content: '#5EEAD4', container: '#0F2F2C' },
    { tree: '#B7790B', content: '#FDE047', container: '#332B0C' },
  ],
};

export function getGrandchildColors(
  colorScheme: ColorScheme,
  grandchildIndex: number,
): GrandchildColors {
  const palette = grandchildColors[colorScheme];
  return palette[grandchildIndex % palette.length]!;
}

export const illustrationColors = {
  light: {
    sun: '#FDE68A',
    ground: '#BFDBFE',
    small: '#EA580C',
    medium: '#7C3AED',
    large: '#1A44C2',
  },
  dark: {
    sun: '#FDE68A',
    ground: '#1E3A8A',
    small: '#FB923C',
    medium: '#A78BFA',
    large: '#8AB8FF',
  },
};

/** The same in both colour schemes. */
export const fixedColors = {
  qrModule: '#000000',
  qrBackground: '#FFFFFF',
  viewfinderBackground: '#09090B',
  viewfinderFrame: '#FFFFFF',
  leafHighlight: '#FFFFFF',
  logoBackground: '#1A44C2',
  logoLargeLeaf: '#FFFFFF',
  logoSmallLeaf: '#BFDBFE',
};

import type { Accent } from '../rules/preferences';

export type Scheme = 'dark' | 'light';

const NEUTRALS = {
  dark: {
    ground: '#0B0D11',
    surface: '#141821',
    raised: '#1C212C',
    control: '#2B3344',
    chosen: '#353F54',
    border: '#272D39',
    outline: '#6B7488',
    silhouette: '#394153',
    text: '#F4F6FA',
    muted: '#A4ABB8',
    onTone: '#17110A',
    thumb: '#FFFFFF',
    scrim: '#000000A6',
  },
  light: {
    ground: '#F4F5F8',
    surface: '#FFFFFF',
    raised: '#ECEEF3',
    control: '#DFE3EB',
    chosen: '#FFFFFF',
    border: '#D9DDE5',
    outline: '#7D8594',
    silhouette: '#C5CBD6',
    text: '#14181F',
    muted: '#535B69',
    onTone: '#FFFFFF',
    thumb: '#FFFFFF',
    scrim: '#14181F73',
  },
};

/** These mean something, so they never follow the accent. */
const STATES = {
  dark: {
    ready: '#45C586',
    resting: '#8C9EFF',
    trained: '#FF913D',
    water: '#4CC3F5',
    warning: '#F2B84B',
    danger: '#FF7B72',
  },
  light: {
    ready: '#136E41',
    resting: '#4A50CC',
    trained: '#A8430A',
    water: '#08668F',
    warning: '#80560A',
    danger: '#B8251C',
  },
};

export const ACCENT_COLORS: Record<Accent, Record<Scheme, string>> = {
  ember: { dark: '#FF913D', light: '#A8430A' },
  gold: { dark: '#F7CE55', light: '#785C00' },
  rose: { dark: '#FF86A8', light: '#B32456' },
  orchid: { dark: '#D69BFF', light: '#8234B8' },
  lime: { dark: '#B5DE5C', light: '#486A0B' },
};

export type Tone = keyof typeof STATES.dark | 'accent';
export type Ink = Tone | 'text' | 'muted' | 'onTone';

export type Palette = Record<Tone | keyof typeof NEUTRALS.dark, string> & {
  scheme: Scheme;
  /** A wash of a tone, to stand behind it. */
  soft: (tone: Tone) => string;
  /** The border of such a wash. */
  edge: (tone: Tone) => string;
};

function blend(base: string, overlay: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const channelOf = (color: string): number => parseInt(color.slice(at, at + 2), 16);
    const blended = Math.round(channelOf(base) * (1 - share) + channelOf(overlay) * share);
    return blended.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function paletteOf(scheme: Scheme, accent: Accent): Palette {
  const colors = { ...NEUTRALS[scheme], ...STATES[scheme], accent: ACCENT_COLORS[accent][scheme] };
  return {
    ...colors,
    scheme,
    soft: (tone) => blend(colors.surface, colors[tone], scheme === 'dark' ? 0.17 : 0.12),
    edge: (tone) => blend(colors.surface, colors[tone], 0.42),
  };
}

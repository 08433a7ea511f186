const constant = {
  packet: '#BE3026',
  'on-packet': '#FFF1CF',
  gold: '#F4BE4F',
  white: '#FFFFFF',
  black: '#000000',
};

const light = {
  page: '#F7F8F9',
  card: '#FFFFFF',
  /** A card's outline, which only the light theme shows. */
  edge: '#E8EBEE',
  well: '#ECEEF1',
  /** The chosen part of a segmented control. */
  thumb: '#FFFFFF',
  line: '#DDE1E6',
  ink: '#16181A',
  muted: '#5A6370',
  accent: '#08756B',
  'on-accent': '#FFFFFF',
  up: '#15753F',
  down: '#C22B2B',
  warn: '#8A5A00',
  /** The user's own chat messages. */
  bubble: '#D3EEE9',
  ...constant,
};

export type Tone = keyof typeof light;

const dark: Record<Tone, string> = {
  page: '#151617',
  card: '#232529',
  edge: '#232529',
  well: '#30333A',
  thumb: '#151617',
  line: '#3A3E46',
  ink: '#F5F6F7',
  muted: '#A0A8B5',
  accent: '#3CCFB9',
  'on-accent': '#06241F',
  up: '#4ED18A',
  down: '#FF8078',
  warn: '#F0B94A',
  bubble: '#105A53',
  ...constant,
};

export const palettes = { light, dark };

/** Grounds for monograms. White text meets WCAG AA on each. */
export const monogramGrounds = [
  '#2A7A70',
  '#2F5C8A',
  '#6B3585',
  '#8A5030',
  '#2E7D52',
  '#9A3558',
  '#4A55A2',
];

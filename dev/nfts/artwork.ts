const PALETTES = [
  { name: 'Dusk', sky: ['#3B2A6B', '#F59E7A'], light: '#FFE6B3', dark: '#21163F', tint: '#E2483D' },
  { name: 'Jade', sky: ['#BFE8D9', '#FBF5DC'], light: '#F2734F', dark: '#0B4A45', tint: '#1E9C86' },
  {
    name: 'Midnight',
    sky: ['#0B1437', '#3E6FB0'],
    light: '#F4F1DE',
    dark: '#070C24',
    tint: '#F2A03D',
  },
  {
    name: 'Blossom',
    sky: ['#F7B2C4', '#FFF0E0'],
    light: '#FFFFFF',
    dark: '#6B2450',
    tint: '#D9366B',
  },
  {
    name: 'Amber',
    sky: ['#E8702A', '#FFD98A'],
    light: '#FFF6D9',
    dark: '#4D1B14',
    tint: '#B8261E',
  },
  {
    name: 'Frost',
    sky: ['#7FB5DD', '#EEF6FB'],
    light: '#FFFDF2',
    dark: '#1C3A5E',
    tint: '#4C6FD6',
  },
] as const;
type Palette = (typeof PALETTES)[number];

const GOLD = '#F4BE4F';

export interface SampleMetadata {
  name: string;
  description?: string;
  image?: string;
  attributes?: { trait_type: string; value: string | number }[];
}

export interface SampleCollection {
  name: string;
  symbol: string;
  createMetadata(itemId: number): SampleMetadata;
}

export const toDataUri = (mediaType: string, content: string) =>
  `data:${mediaType};base64,${Buffer.from(content).toString('base64')}`;

const getPalette = (itemId: number) => PALETTES[itemId % PALETTES.length] ?? PALETTES[0];

const repeatMarkup = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function drawScene({ sky }: Palette, seed: number, foreground: string): string {
  const stars = repeatMarkup(28, (index) => {
    const x = (index * index * 37 + seed * 53) % 600;
    const y = (index * 89 + seed * 17) % 280;
    return `<circle cx="${x}" cy="${y}" r="${1 + (index % 3) / 2}" fill="#fff" opacity=".6"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".75" stop-color="${sky[1]}"/></linearGradient>
<rect width="600" height="600" fill="url(#sky)"/>${stars}${foreground}</svg>`;
  return toDataUri('image/svg+xml', svg);
}

function drawRidge(color: string, seed: number, baseline: number, opacity: number): string {
  const points = repeatMarkup(61, (index) => {
    const x = index * 10;
    const y = baseline - 42 * Math.sin(x / 74 + seed) - 20 * Math.sin(x / 33 + seed * 2.3);
    return `L${x} ${y.toFixed(1)}`;
  });
  return `<path d="M0 600${points}V600z" fill="${color}" opacity="${opacity.toFixed(2)}"/>`;
}

export const quietPeaks: SampleCollection = {
  name: 'Quiet Peaks',
  symbol: 'PEAK',
  createMetadata(itemId) {
    const palette = getPalette(itemId);
    const ridgeCount = 3 + (itemId % 3);
    const sunX = 150 + ((itemId * 113) % 300);
    const sun = repeatMarkup(3, (index) => {
      const opacity = index === 0 ? 1 : 0.16;
      return `<circle cx="${sunX}" cy="180" r="${62 + index * 30}" fill="${palette.light}" opacity="${opacity}"/>`;
    });
    const ridges = repeatMarkup(ridgeCount, (index) => {
      const depth = index / (ridgeCount - 1);
      return drawRidge(palette.dark, itemId + index * 1.9, 330 + depth * 190, 0.22 + depth * 0.7);
    });
    return {
      name: `${palette.name} Ridge #${itemId}`,
      description: 'One mountain range, seen at a different hour in every print.',
      image: drawScene(palette, itemId, sun + ridges),
      attributes: [
        { trait_type: 'Sky', value: palette.name },
        { trait_type: 'Ridges', value: ridgeCount },
        { trait_type: 'Light', value: sunX < 300 ? 'West' : 'East' },
        { trait_type: 'Edition', value: 'First' },
      ],
    };
  },
};

export const paperLanterns: SampleCollection = {
  name: 'Paper Lanterns',
  symbol: 'LANTERN',
  createMetadata(itemId) {
    const palette = getPalette(itemId);
    const isRound = itemId % 2 === 0;
    const radius = isRound ? 160 : 118;
    const ribCount = 3 + (itemId % 2);
    const ribs = repeatMarkup(ribCount, (index) => {
      const ribRadius = Math.round(radius * Math.cos((index / ribCount) * (Math.PI / 2)));
      return `<ellipse cx="300" cy="270" rx="${ribRadius}" ry="135" fill="#FFE9A8" fill-opacity="${index / 14}" stroke="${GOLD}" stroke-width="3"/>`;
    });
    const tassel = repeatMarkup(5, (index) => `M${292 + index * 4} 462L${280 + index * 10} 545`);
    const lantern = `<circle cx="300" cy="270" r="225" fill="${GOLD}" opacity=".14"/>
<circle cx="300" cy="270" r="190" fill="${GOLD}" opacity=".16"/>
<path d="M300 0V460" stroke="${GOLD}" stroke-width="5"/>
<ellipse cx="300" cy="270" rx="${radius}" ry="135" fill="${palette.tint}"/>${ribs}
<path d="${tassel}" stroke="${palette.tint}" stroke-width="6" stroke-linecap="round"/>
<g fill="${GOLD}"><rect x="245" y="120" width="110" height="30" rx="9"/>
<rect x="245" y="390" width="110" height="30" rx="9"/><circle cx="300" cy="456" r="14"/></g>`;
    return {
      name: `Lantern #${itemId}`,
      description: 'Lanterns for the fifteenth night of the new year. No two glow alike.',
      image: drawScene(palette, itemId, drawRidge(palette.dark, itemId, 545, 0.35) + lantern),
      attributes: [
        { trait_type: 'Sky', value: palette.name },
        { trait_type: 'Shape', value: isRound ? 'Round' : 'Tall' },
        { trait_type: 'Ribs', value: ribCount },
        { trait_type: 'Trim', value: 'Gold' },
      ],
    };
  },
};

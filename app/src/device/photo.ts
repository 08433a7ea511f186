export const jpegQualityPercent = 85;

export interface Size {
  width: number;
  height: number;
}

export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const asJpeg = (name: string) => ({
  name: `${name.replace(/\.[^.]*$/, '')}.jpg`,
  type: 'image/jpeg',
});

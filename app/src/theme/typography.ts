export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
};

export const textSizes = {
  balance: { fontSize: 46, lineHeight: 54 },
  title: { fontSize: 32, lineHeight: 40 },
  heading: { fontSize: 24, lineHeight: 30 },
  button: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};
export type TextSize = keyof typeof textSizes;

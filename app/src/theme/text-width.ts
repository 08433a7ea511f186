/** Advance widths of Figtree SemiBold in ems, rounded up within each class of character. */
const EM_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\s.,:·ilI]/, 0.25],
  [/[1frt]/, 0.42],
  [/[mwMW]/, 0.98],
  [/[235679$a-z]/, 0.58],
  [/[BEFLPST]/, 0.61],
  [/[A-Z]/, 0.75],
  [/[\u2e80-\uffef]/, 1],
];
const DEFAULT_EM_WIDTH = 0.65;

const getEmWidth = (character: string) =>
  EM_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_EM_WIDTH;

/** Lets a layout make room for an amount in its first render, before any text is measured. */
export const estimateTextWidth = (text: string, fontSize: number) =>
  [...text].reduce((emWidth, character) => emWidth + getEmWidth(character), 0) * fontSize;

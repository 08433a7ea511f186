/** Markup that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every value but `Html`. Attribute values must be quoted. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]) =>
  new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));

/** HTML that is safe to embed. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = string | Markup | null | readonly MarkupValue[];

function convertToHtml(value: MarkupValue): string {
  if (value === null) return '';
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'html' in value ? value.html : value.map(convertToHtml).join('');
}

/** A template tag that escapes every interpolated string, so that no text can become an element. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.map((text, index) => text + convertToHtml(values[index] ?? null)).join(''),
  };
}

import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export interface Html {
  markup: string;
}

type Interpolation = string | Html | Html[] | false | null | undefined;

function toMarkup(value: Interpolation): string {
  if (!value) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'string' ? escapeHtml(value) : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}

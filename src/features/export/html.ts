/** Markup in which all text is escaped. */
export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content !== 'string') return content.markup;
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. Prettier formats tags of this name. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: literals.map((text, index) => text + renderContent(values[index])).join('') };
}

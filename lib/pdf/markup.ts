/** HTML that is safe to embed. Only this module creates it, so user text cannot become markup. */
class SafeMarkup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Markup = SafeMarkup;

/** False, null and undefined render nothing, so that a part can be conditional. */
export type Content = Markup | string | false | null | undefined | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderContent(content: Content): string {
  if (!content) return '';
  if (content instanceof SafeMarkup) return content.toString();
  if (typeof content !== 'string') return content.map(renderContent).join('');
  return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. */
export function markup(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return new SafeMarkup(
    strings.map((text, index) => text + renderContent(contents[index])).join(''),
  );
}

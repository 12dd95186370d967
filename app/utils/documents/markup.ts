/** Finished HTML. Anything else that is put into `markup` is text, and is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join("");
  if (content === false) return "";
  return String(content).replace(
    /[&<>"']/g,
    (sign) => `&#${sign.charCodeAt(0)};`,
  );
}

export function markup(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Markup {
  return new Markup(
    parts
      .map((part, index) => part + sourceOf(contents[index] ?? false))
      .join(""),
  );
}

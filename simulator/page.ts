import type { FastifyReply } from "fastify";

/** Markup that is safe to put in a page as it is. */
class Markup {
  constructor(readonly text: string) {}
}
export type Html = Markup;

type Part = string | Html | Html[];

function render(part: Part): string {
  if (typeof part === "string")
    return part.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
  return [part]
    .flat()
    .map((markup) => markup.text)
    .join("");
}

/** A template tag that escapes every string put into it. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(String.raw({ raw: strings }, ...parts.map(render)));
}

export function hiddenFields(
  fields: Record<string, string | undefined>,
): Html[] {
  return Object.entries(fields).flatMap(([name, value]) =>
    value === undefined
      ? []
      : html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --ink: light-dark(#1c1c24, #f2f2f5);
    --ground: light-dark(#f3f3f7, #14141a);
    --card: light-dark(#fff, #22222b);
    --line: light-dark(#d5d5de, #42424f);
    --soft: light-dark(#5a5a68, #b0b0bd);
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0 auto;
    padding: 24px 16px;
    max-width: 480px;
    font:
      16px/1.45 system-ui,
      sans-serif;
    color: var(--ink);
    background: var(--ground);
  }
  body:has(.cards) {
    max-width: 1180px;
  }
  h1 {
    margin: 4px 0 8px;
    font-size: 26px;
  }
  h2 {
    margin: 0;
    font-size: 19px;
  }
  p,
  summary {
    margin: 0 0 16px;
    color: var(--soft);
    overflow-wrap: anywhere;
  }
  small,
  legend,
  h3 {
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    color: var(--soft);
  }
  h3 {
    margin: 16px 0 6px;
  }
  fieldset {
    margin: 0 0 16px;
    padding: 0;
    border: 0;
    min-width: 0;
  }
  label {
    display: flex;
    gap: 12px;
    align-items: center;
    min-height: 44px;
  }
  input[type="radio"],
  input[type="checkbox"] {
    flex: none;
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: var(--ink);
  }
  button,
  select,
  input[type="text"] {
    min-height: 44px;
    min-width: 0;
    padding: 0 14px;
    font: inherit;
    color: inherit;
    background: var(--card);
    border: 1px solid var(--line);
    border-radius: 10px;
  }
  button {
    font-weight: 600;
    cursor: pointer;
  }
  button:active {
    opacity: 0.6;
  }
  button.main {
    color: var(--ground);
    background: var(--ink);
    border-color: var(--ink);
  }
  [role="alert"] {
    margin: 8px 0 0;
  }
  .row select {
    min-width: 150px;
  }
  .stack {
    display: grid;
    gap: 10px;
    margin-bottom: 16px;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .row select,
  .row input {
    flex: 1 1 90px;
    width: 90px;
  }
  .cards {
    display: grid;
    gap: 16px;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 330px), 1fr));
  }
  .cards section {
    padding: 16px;
    background: var(--card);
    border-radius: 16px;
  }
</style>`;

export function sendPage(
  http: FastifyReply,
  title: string,
  content: Html,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <small>Simulator</small>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return http.type("text/html; charset=utf-8").send(page.text);
}

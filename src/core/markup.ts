import escapeHtml from 'escape-html';

/** HTML or SVG source in which all user text is already escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | false | undefined | Markup | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated string. Prettier formats templates of this name. */
export function html(fragments: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = fragments.map((fragment, index) => fragment + serializeValue(values[index]));
  return { source: parts.join('') };
}

/** `styleSheet` is inserted as it is and must hold no user text. */
export function renderHtmlDocument(title: string, styleSheet: string, body: Markup[]): string {
  const styleElement = { source: `<style>${styleSheet}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

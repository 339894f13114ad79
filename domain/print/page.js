import escape from 'lodash/escape.js';

export const PAGE_MARGIN_PT = 36;

function createBaseStyles(colors) {
  return `
    @page { margin: ${PAGE_MARGIN_PT}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      color: ${colors.text};
      font: 11pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    svg { display: block; width: 100%; shape-rendering: crispEdges; }
    .muted { color: ${colors.muted}; }
    .wordmark { color: ${colors.brand}; font-weight: 800; white-space: nowrap; }
    .wordmark span { color: ${colors.primary}; }`;
}

export const WORDMARK_MARKUP = '<span class="wordmark">Table<span>call</span></span>';

/** Wraps the markup `body` in a document that can run no script and load no resource. */
export function renderPage({ title, styles, body, colors }) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${createBaseStyles(colors)}${styles}</style>
</head>
<body>${body}</body>
</html>`;
}

import kebabCase from 'lodash/kebabCase.js';
import { PALETTE } from '../../../constants/palette.mjs';
import { FONT_PATH } from '../font.js';
import { html } from './html.js';

function renderColorVariables(colors) {
  return Object.entries(colors).map(([name, color]) => `--${kebabCase(name)}: ${color};`);
}

function renderStyles({ pageUrl }) {
  return html`<style>
    @font-face { font-family: 'Plus Jakarta Sans'; font-weight: 200 800; font-display: swap; src: url('${pageUrl}${FONT_PATH}') format('woff2'); }
    :root { color-scheme: light dark; ${renderColorVariables(PALETTE.light)} }
    @media (prefers-color-scheme: dark) { :root { ${renderColorVariables(PALETTE.dark)} } }
    * { box-sizing: border-box; margin: 0; }
    body { display: flex; flex-direction: column; min-height: 100dvh; background: var(--brand); color: var(--text); font: 500 1rem/1.45 'Plus Jakarta Sans', system-ui, sans-serif; overflow-wrap: anywhere; }
    header, main > div { width: 100%; max-width: 28rem; margin: 0 auto; padding: 24px 16px; }
    header { color: var(--on-brand); font-size: 1.75rem; font-weight: 800; letter-spacing: -0.03em; }
    header span { color: var(--brand-highlight); }
    main { flex: 1; background: var(--background); border-radius: 28px 28px 0 0; }
    main > div, form, ul { display: grid; gap: 12px; }
    h1, h2 { font-size: 1.375rem; font-weight: 800; line-height: 1.25; }
    h2 { margin-top: 12px; color: var(--primary); font-size: 1.125rem; }
    h3 { margin-bottom: -10px; font-size: 1rem; }
    p, li { color: var(--muted); }
    ul { padding: 16px 16px 16px 2em; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); font-size: 0.9375rem; }
    strong { color: var(--text); }
    a { color: var(--primary); font-weight: 700; }
    label { margin-bottom: -6px; color: var(--muted); font-size: 0.8125rem; font-weight: 700; }
    input[type='email'], .button { width: 100%; min-height: 52px; padding: 12px 16px; border: 1px solid transparent; border-radius: 16px; font: inherit; }
    input[type='email'] { border-color: var(--border); background: var(--surface); color: var(--text); }
    ::placeholder { color: var(--muted); opacity: 1; }
    input[aria-invalid='true'] { border-color: var(--danger); }
    :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
    .button { display: flex; align-items: center; justify-content: center; gap: 10px; background: var(--subtle); color: var(--text); font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
    .button:active { opacity: 0.7; }
    .button svg { flex: none; width: 20px; height: 20px; }
    .button.provider { border-color: var(--border); background: var(--surface); }
    .button.primary { background: var(--primary); color: var(--on-primary); }
    .button.danger { background: var(--danger); color: var(--on-danger); }
    .checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; margin: 0; color: var(--text); font-size: 0.9375rem; }
    .checkbox input { flex: none; width: 22px; height: 22px; accent-color: var(--primary); }
    .notice { padding: 14px 16px; border-radius: 16px; font-size: 0.9375rem; }
    .notice.info { background: var(--info-fill); color: var(--info); }
    .notice.warning { background: var(--warning-fill); color: var(--warning); }
    .field-error { margin-top: -6px; color: var(--danger); font-size: 0.8125rem; }
    .field-error:empty { display: none; }
    .divider { display: flex; align-items: center; gap: 12px; font-size: 0.8125rem; }
    .divider::before, .divider::after { flex: 1; border-top: 1px solid var(--border); content: ''; }
    .footnote { margin-top: 4px; font-size: 0.8125rem; text-align: center; }
  </style>`;
}

export function renderContactLink({ operatorEmail }) {
  return html`<a href="mailto:${operatorEmail}">${operatorEmail}</a>`;
}

export function renderPage(config, { title, content, redirectUrl }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${PALETTE.light.brand}" />
        ${redirectUrl && html`<meta http-equiv="refresh" content="0; url=${redirectUrl}" />`}
        <title>${title} · Tablecall</title>
        ${renderStyles(config)}
      </head>
      <body>
        <header>Table<span>call</span></header>
        <main>
          <div>
            <h1>${title}</h1>
            ${content}
          </div>
        </main>
      </body>
    </html>`;
}

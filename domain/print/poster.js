import escape from 'lodash/escape.js';
import { renderSVG } from 'uqr';
import { getInvitationLink } from '../links.js';
import { formatDateRange } from '../timeFormat.js';
import { renderPage, WORDMARK_MARKUP } from './page.js';

function getNameFontSizePt(name) {
  if (name.length <= 24) return 40;
  return name.length <= 56 ? 28 : 19;
}

// The body fits one page of A4 or Letter paper, and the QR code takes the height that remains.
function createStyles(colors, name) {
  return `
    body { display: flex; flex-direction: column; height: 670pt; text-align: center; }
    header { background: ${colors.brand}; border-radius: 24pt; color: ${colors.onBrand}; padding: 22pt 24pt; }
    header p { color: ${colors.onBrandMuted}; font-size: 15pt; }
    h1 { font-size: ${getNameFontSizePt(name)}pt; font-weight: 800; line-height: 1.15; margin: 6pt 0; }
    h2 { font-size: 21pt; margin-top: 22pt; }
    .qr { flex: 1; position: relative; }
    .qr svg { height: 100%; position: absolute; }
    .code { display: flex; justify-content: center; margin: 8pt 0 20pt; }
    .code b { border: 2pt solid ${colors.brand}; border-radius: 12pt; font-size: 38pt; line-height: 62pt; margin: 0 4pt; width: 56pt; }
    .hint, footer { font-size: 14pt; }
    footer .wordmark { display: block; font-size: 24pt; }`;
}

/** Returns the HTML of the invitation poster. `colors` are the light scheme's tokens. */
export function renderPoster({ name, startDate, endDate, joinCode }, colors) {
  const body = `
    <header>
      <p>You’re invited to</p>
      <h1 dir="auto">${escape(name)}</h1>
      <p>${formatDateRange(startDate, endDate)}</p>
    </header>
    <h2>Find a table and take a seat</h2>
    <div class="qr">${renderSVG(getInvitationLink(joinCode), { ecc: 'M', border: 4 })}</div>
    <p class="hint muted">Scan with the Tablecall app, or enter this join code:</p>
    <p class="code">${[...joinCode].map((character) => `<b>${escape(character)}</b>`).join('')}</p>
    <footer class="muted">${WORDMARK_MARKUP}For iPhone and Android</footer>`;
  return renderPage({ title: name, styles: createStyles(colors, name), body, colors });
}

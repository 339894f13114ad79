import escape from 'lodash/escape.js';
import times from 'lodash/times.js';
import { renderSVG } from 'uqr';
import { getTableLink } from '../links.js';
import { getTableEndAt } from '../tableState.js';
import { formatDate } from '../timeFormat.js';
import { renderPage, WORDMARK_MARKUP } from './page.js';

const MAX_RESERVE_NAME_COUNT = 10;

// Every mask is valid. Comparing all eight takes four times as long, for up to 500 codes.
const QR_OPTIONS = { ecc: 'M', border: 4, pixelSize: 1, maskPattern: 2 };

function createStyles(colors) {
  return `
    table { border-collapse: collapse; table-layout: fixed; width: 100%; }
    table + table { break-before: page; page-break-before: always; }
    tr { break-inside: avoid; page-break-inside: avoid; }
    th { font-weight: normal; text-align: left; }
    header { border-bottom: 2.5pt solid ${colors.brand}; padding-bottom: 7pt; }
    header div { align-items: baseline; display: flex; justify-content: space-between; }
    h1 { color: ${colors.brand}; font-size: 22pt; font-weight: 800; line-height: 1.15; }
    h1.long { font-size: 15pt; }
    header b { flex: none; font-size: 15pt; margin-left: 16pt; }
    header p { font-size: 9pt; margin-top: 3pt; }
    header .wordmark { margin-left: 16pt; }
    article { border-bottom: 0.75pt solid ${colors.muted}; display: flex; padding: 9pt 0; }
    section { flex: 1; margin-right: 8pt; min-width: 0; }
    time { color: ${colors.primary}; font-size: 12pt; font-weight: 700; }
    h2 { font-size: 14pt; line-height: 1.2; }
    ol { display: flex; flex-wrap: wrap; font-size: 10pt; list-style: none; margin-top: 3pt; }
    li { align-items: flex-end; border-bottom: 0.5pt dotted ${colors.muted}; display: flex; margin-right: 3%; min-height: 19pt; padding: 2pt 0 1pt; width: 30%; }
    li .muted { flex: none; font-size: 8pt; width: 14pt; }
    .reserve { font-size: 10pt; margin-top: 6pt; }
    .qr { flex: none; width: 96pt; }`;
}

/** A free seat is an empty line, so that a host can write in a walk-in. */
function renderSeats({ seats, seatedNames }) {
  const items = times(
    seats,
    (index) =>
      `<li><span class="muted">${index + 1}</span><bdi>${escape(seatedNames[index])}</bdi></li>`,
  );
  return `<ol>${items.join('')}</ol>`;
}

function renderReserve({ reserveNames }) {
  if (reserveNames.length === 0) return '';
  const names = reserveNames
    .slice(0, MAX_RESERVE_NAME_COUNT)
    .map((name, index) => `${index + 1}.&nbsp;<bdi>${escape(name)}</bdi>`);
  const omittedCount = reserveNames.length - names.length;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return `<p class="reserve"><b>Reserve:</b> ${names.join(', ')}${suffix}</p>`;
}

function renderTableRow(table, conventionId, { formatTimeRange }) {
  const host = table.hostName
    ? `Hosted by <bdi>${escape(table.hostName)}</bdi>`
    : 'Run by the organizers';
  return `
    <tr><td><article>
      <section>
        <p class="muted"><time>${formatTimeRange(table.startAt, getTableEndAt(table))}</time> · ${host}</p>
        <h2><bdi>${escape(table.gameTitle)}</bdi></h2>
        ${renderSeats(table)}${renderReserve(table)}
      </section>
      <div class="qr">${renderSVG(getTableLink(conventionId, table.id), QR_OPTIONS)}</div>
    </article></td></tr>`;
}

/**
 * Returns the HTML of `sheets`, the result of the `getRoomSheets` callable. Each room starts a
 * page, and its heading is a table head so that it repeats on the room's further pages.
 */
export function renderRoomSheets({ convention, day, sheets, timeFormatter, now }, colors) {
  const caption = `<bdi>${escape(convention.name)}</bdi> · As of ${timeFormatter.formatDateTime(now)}. Scan a code to see who’s playing now and sign up.`;
  const body = sheets.map(
    ({ roomName, tables }) => `
    <table>
      <thead><tr><th><header>
        <div><h1 class="${roomName.length > 40 ? 'long' : ''}">${escape(roomName)}</h1><b>${formatDate(day)}</b></div>
        <div><p class="muted">${caption}</p>${WORDMARK_MARKUP}</div>
      </header></th></tr></thead>
      <tbody>${tables.map((table) => renderTableRow(table, convention.id, timeFormatter)).join('')}</tbody>
    </table>`,
  );
  const title = `${convention.name}, ${formatDate(day)}`;
  return renderPage({ title, styles: createStyles(colors), body: body.join(''), colors });
}

import { isUtf8 } from 'node:buffer';
import { decodeHTMLStrict, decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import truncate from 'lodash/truncate.js';
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../domain/limits.js';

const MAX_DESCRIPTION_LENGTH = 20_000;

// Values stay strings, because a title can be numeric. Entities are decoded per field, because the
// parser leaves numeric ones in place.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === 'item' || tagName === 'name',
});

/** Returns the items that have an id and a name. Throws when `xml` is not an `items` document. */
function parseItems(xml) {
  const { items } = parser.parse(xml, true);
  if (items === undefined) {
    throw new Error(`root element must be "items", received ${truncate(xml, { length: 200 })}`);
  }
  const validItems = (items.item ?? []).filter((item) => item.id && item.name);
  return uniqBy(validItems, 'id');
}

/** BoardGameGeek writes 0 for an unknown number. */
function parseNumber(element) {
  return Number(element?.value) || null;
}

function parseImageUrl(text = '') {
  const url = decodeXML(text).trim();
  return url.startsWith('//') ? `https:${url}` : url || null;
}

/** Older descriptions encode each byte of a UTF-8 sequence as an entity of its own. */
function decodeUtf8Entities(html) {
  return html.replace(/(?:&#(?:12[89]|1[3-9]\d|2[0-4]\d|25[0-5]);){2,}/g, (entities) => {
    const bytes = Buffer.from(entities.match(/\d+/g).map(Number));
    return isUtf8(bytes) ? bytes.toString() : entities;
  });
}

function parseDescription(text = '') {
  const description = decodeHTMLStrict(decodeUtf8Entities(decodeXML(text))).trim();
  return truncate(description, { length: MAX_DESCRIPTION_LENGTH, omission: '…' }) || null;
}

function toSearchResult(item) {
  const name = item.name.find(({ type }) => type === 'primary') ?? item.name[0];
  return {
    bggId: Number(item.id),
    title: truncate(decodeXML(name.value), { length: LIMITS.nameLength, omission: '…' }),
    yearPublished: parseNumber(item.yearpublished),
  };
}

function toGame(item) {
  return {
    ...toSearchResult(item),
    imageUrl: parseImageUrl(item.image),
    thumbUrl: parseImageUrl(item.thumbnail),
    description: parseDescription(item.description),
    weight: parseNumber(item.statistics?.ratings?.averageweight),
    minPlayers: parseNumber(item.minplayers),
    maxPlayers: parseNumber(item.maxplayers),
    playingTimeMin: parseNumber(item.playingtime),
  };
}

/** Parses a `search` response to `{ bggId, title, yearPublished }` entries, one per id. */
export function parseSearchResponse(xml) {
  return parseItems(xml).map(toSearchResult);
}

/** Parses a `thing` response to the fields of `games` documents, apart from `fetchedAt`. */
export function parseThingResponse(xml) {
  return parseItems(xml).map(toGame);
}

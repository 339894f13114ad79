import escape from 'lodash/escape.js';
import sortBy from 'lodash/sortBy.js';
import { foldText } from '../../domain/text.js';
import { BGG_CATALOGUE, toGameRecord } from './bggCatalogue.js';
import { EMBLEM_COVERS } from './bggCoverEmblems.js';
import { SCENE_COVERS } from './bggCoverScenes.js';

const COVERS = { ...SCENE_COVERS, ...EMBLEM_COVERS };

function renderItems(items) {
  return `<?xml version="1.0" encoding="utf-8"?><items>${items.join('')}</items>`;
}

function renderItem({ bggId, title, yearPublished }, details = '') {
  return `<item type="boardgame" id="${bggId}">
    <name type="primary" value="${escape(title)}"/>
    <yearpublished value="${yearPublished}"/>${details}
  </item>`;
}

// BoardGameGeek escapes a description twice: as HTML, then as XML.
function renderDetails(game) {
  return `
    <thumbnail>${game.thumbUrl}</thumbnail>
    <image>${game.imageUrl}</image>
    <description>${escape(escape(game.description).replaceAll('\n', '&#10;'))}</description>
    <minplayers value="${game.minPlayers}"/>
    <maxplayers value="${game.maxPlayers}"/>
    <playingtime value="${game.playingTimeMin}"/>
    <statistics page="1"><ratings><averageweight value="${game.weight ?? 0}"/></ratings></statistics>`;
}

/** Renders the matches in alphabetical order, as BoardGameGeek does. */
export function renderSearchXml(query, isExact) {
  const foldedQuery = foldText(query);
  const matches = BGG_CATALOGUE.filter(({ title }) =>
    isExact ? foldText(title) === foldedQuery : foldText(title).includes(foldedQuery),
  );
  return renderItems(sortBy(matches, 'title').map((entry) => renderItem(entry)));
}

export function renderThingXml(bggIds, coverOrigin) {
  const entries = BGG_CATALOGUE.filter(({ bggId }) => bggIds.includes(bggId));
  return renderItems(
    entries.map((entry) => renderItem(entry, renderDetails(toGameRecord(entry, coverOrigin)))),
  );
}

/** Returns null when `bggId` has no cover. */
export function renderCoverSvg(bggId) {
  const layers = COVERS[bggId];
  if (!layers) return null;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">${layers.join('')}</svg>`;
}

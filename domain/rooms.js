import { foldText } from './text.js';

/** Room names that differ only in case, accents or spacing count as the same name. */
export function hasRoomName(roomNames, name) {
  return roomNames.map(foldText).includes(foldText(name));
}

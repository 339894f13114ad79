import { BGG_STAND_IN_ORIGIN } from './bggConfig.js';
import { DESCRIPTIONS } from './bggDescriptions.js';

// Columns: bggId, title, yearPublished, minPlayers, maxPlayers, playingTimeMin, weight.
const ROWS = [
  [13, 'Catan', 1995, 3, 4, 90, 2.28],
  [266192, 'Wingspan', 2019, 1, 5, 60, 2.48],
  [167791, 'Terraforming Mars', 2016, 1, 5, 180, 3.27],
  [230802, 'Azul', 2017, 2, 4, 45, 1.77],
  [224517, 'Brass: Birmingham', 2018, 2, 4, 150, 3.87],
  [162886, 'Spirit Island', 2017, 1, 4, 120, 4.07],
  [9209, 'Ticket to Ride', 2004, 2, 5, 60, 1.82],
  [822, 'Carcassonne', 2000, 2, 5, 45, 1.89],
  [30549, 'Pandemic', 2008, 2, 4, 45, 2.4],
  [68448, '7 Wonders', 2010, 2, 7, 30, 2.31],
  [178900, 'Codenames', 2015, 2, 8, 15, 1.26],
  [148228, 'Splendor', 2014, 2, 4, 30, 1.78],
  [237182, 'Root', 2018, 2, 4, 90, 3.83],
  [169786, 'Scythe', 2016, 1, 5, 115, 3.45],
  [199792, 'Everdell', 2018, 1, 4, 80, 2.83],
  [295947, 'Cascadia', 2021, 1, 4, 45, 1.84],
  [316554, 'Dune: Imperium', 2020, 1, 4, 120, 3.07],
  [342942, 'Ark Nova', 2021, 1, 4, 150, 3.79],
  [174430, 'Gloomhaven', 2017, 1, 4, 120, 3.91],
  [233078, 'Twilight Imperium: Fourth Edition', 2017, 3, 6, 480, 4.34],
  [366013, 'Heat: Pedal to the Metal', 2022, 1, 6, 60, 2.2],
  [39856, 'Dixit', 2008, 3, 6, 30, 1.19],
  [163412, 'Patchwork', 2014, 2, 2, 30, 1.6],
  [284083, 'The Crew: The Quest for Planet Nine', 2019, 2, 5, 20, 1.96],
  [183394, 'Viticulture Essential Edition', 2015, 1, 6, 90, 2.89],
  [31260, 'Agricola', 2007, 1, 5, 150, 3.64],
  [98778, 'Hanabi', 2010, 2, 5, 25, 1.69],
  [133473, 'Sushi Go!', 2013, 2, 5, 15, 1.16],
  [70323, 'King of Tokyo', 2011, 2, 6, 30, 1.49],
  [240980, 'Blood on the Clocktower', 2022, 6, 21, 120, 3.02],
  [244521, 'The Quacks of Quedlinburg', 2018, 2, 4, 45, 1.94],
  [164928, 'Orléans', 2014, 2, 4, 90, 3.01],
  [131357, 'Coup', 2012, 2, 6, 15, 1.41],
  [1653, 'Coup', 1991, 2, 6, 90, 0],
  [278, 'Catan Card Game', 1996, 2, 2, 90, 2.37],
  [2338, 'Starship Catan', 2001, 2, 2, 60, 2.42],
];

/** The games that the stand-in serves. An unrated game has a null weight. */
export const BGG_CATALOGUE = ROWS.map(
  ([bggId, title, yearPublished, minPlayers, maxPlayers, playingTimeMin, weight]) => ({
    bggId,
    title,
    yearPublished,
    minPlayers,
    maxPlayers,
    playingTimeMin,
    weight: weight || null,
    description: DESCRIPTIONS[bggId],
  }),
);

/** Returns the fields of `games/{bggId}` for a catalogue `entry`, apart from `fetchedAt`. */
export function toGameRecord(entry, origin = BGG_STAND_IN_ORIGIN) {
  const coverUrl = `${origin}/covers/${entry.bggId}.svg`;
  return { ...entry, thumbUrl: coverUrl, imageUrl: coverUrl };
}

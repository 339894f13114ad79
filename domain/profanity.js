// Published word lists match names and ordinary words of other languages, such as Dick, "Kanal" and
// "en retard", so only unambiguous terms are listed.
const WORD_PARTS = [
  'bitch',
  'blowjob',
  'bullshit',
  'cocksuck',
  'dickhead',
  'fuck',
  'gangbang',
  'handjob',
];
const WORD_PREFIXES = [
  'arsehole',
  'asshole',
  'dildo',
  'dumbass',
  'faggot',
  'fckin',
  'nigger',
  'raghead',
  'shithead',
  'shithole',
  'towelhead',
  'wetback',
];
const WHOLE_WORDS = [
  'bollocks',
  'cunt',
  'cunts',
  'jizz',
  'kill yourself',
  'nigga',
  'niggas',
  'porn',
  'porno',
  'pussy',
  'rape you',
  'retarded',
  'shit',
  'shits',
  'shitty',
  'slutty',
  'tranny',
  'twat',
  'twats',
  'wanker',
  'wankers',
  'whore',
  'whores',
];

const LOOK_ALIKES_BY_LETTER = { a: '4', e: '3', i: '1', o: '0', s: '5$' };
const FULL_WIDTH_OFFSET = 0xfee0;
// The limit keeps the cost of a search linear in the text's length.
const MAX_REPEAT_COUNT = 20;
const LETTER_PATTERN = '[a-zà-öø-ɏ]';

/** Returns the pattern for `run`, one letter or a double one, as people stretch and disguise it. */
function getRunPattern(run, letter) {
  const fullWidthLetter = String.fromCharCode(letter.charCodeAt(0) + FULL_WIDTH_OFFSET);
  const characters = `${letter}${fullWidthLetter}${LOOK_ALIKES_BY_LETTER[letter] ?? ''}`;
  return `[${characters}]{${run.length},${MAX_REPEAT_COUNT}}`;
}

function getTermsPattern(terms) {
  return `(?:${terms.join('|').replace(/([a-z])\1?/g, getRunPattern)})`;
}

const PROFANITY_PATTERN = new RegExp(
  [
    getTermsPattern(WORD_PARTS),
    `(?<!${LETTER_PATTERN})${getTermsPattern(WORD_PREFIXES)}`,
    `(?<!${LETTER_PATTERN})${getTermsPattern(WHOLE_WORDS)}(?!${LETTER_PATTERN})`,
  ].join('|'),
  'gi',
);

/** Returns `text` with each offensive English term masked after its first letter, as "f•••". */
export function maskProfanity(text) {
  return text.replace(PROFANITY_PATTERN, (term) => term[0].padEnd(term.length, '•'));
}

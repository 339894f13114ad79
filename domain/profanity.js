import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  fixedCharCensorStrategy,
  keepStartCensorStrategy,
  parseRawPattern,
  remapCharactersTransformer,
  RegExpMatcher,
  resolveConfusablesTransformer,
  TextCensor,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

// The library's English dataset matches names and ordinary words of other languages, such as Dick,
// "Kanal" and "en retard", so only unambiguous terms are listed. "|" is a word boundary, and "[s]"
// is optional. Repeated letters are collapsed first: to two for "g" and "s", otherwise to one.
const PATTERNS = [
  '|arsehole',
  '|asshole',
  'bitch',
  'blowjob',
  '|bolocks|',
  'bulshit',
  'cocksuck',
  '|cunt[s]|',
  'dickhead',
  '|dildo',
  '|dumbass',
  '|faggot',
  '|fckin',
  'fuck',
  'gangbang',
  'handjob',
  '|jiz|',
  '|kil yourself|',
  '|nigga[s]|',
  '|nigger',
  '|porn[o]|',
  '|pussy|',
  '|raghead',
  '|rape you|',
  '|retarded|',
  '|shit[s][y]|',
  '|shithead',
  '|shithole',
  '|sluty|',
  '|towelhead',
  '|trany|',
  '|twat[s]|',
  '|wanker[s]|',
  '|wetback',
  '|whore[s]|',
];

const matcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(PATTERNS.map((pattern) => parseRawPattern(pattern))),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    // The library's leetspeak transformer reads "!" as "i", which removes the word boundary before it.
    remapCharactersTransformer({ a: '4', e: '3', i: '1', o: '0', s: '5$' }),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({
      defaultThreshold: 1,
      customThresholds: new Map([
        ['g', 2],
        ['s', 2],
      ]),
    }),
  ],
});

const censor = new TextCensor().setStrategy(keepStartCensorStrategy(fixedCharCensorStrategy('•')));

/** Returns `text` with each offensive English term masked after its first letter, as "f•••". */
export function maskProfanity(text) {
  return censor.applyTo(text, matcher.getAllMatches(text));
}

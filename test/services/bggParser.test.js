import { parseSearchResponse, parseThingResponse } from '../../functions/games/bggParser.js';

const NAME = '<name type="primary" value="Harbor Lights"/>';

function parseGame(children) {
  return parseThingResponse(`<items><item type="boardgame" id="7">${children}</item></items>`)[0];
}

function renderWeight(value) {
  return `<statistics><ratings><averageweight value="${value}"/></ratings></statistics>`;
}

describe('parseSearchResponse', () => {
  test('keeps games that share a name, with a null year where there is none', () => {
    const xml = `<?xml version="1.0" encoding="utf-8"?><items total="2">
      <item id="1">${NAME}<yearpublished value="1991"/></item>
      <item id="2"><name type="alternate" value="Harbor Lights"/></item>
    </items>`;

    expect(parseSearchResponse(xml)).toEqual([
      { bggId: 1, title: 'Harbor Lights', yearPublished: 1991 },
      { bggId: 2, title: 'Harbor Lights', yearPublished: null },
    ]);
  });

  test('returns an id that is listed under two types once', () => {
    const xml = `<items>
      <item type="boardgame" id="1">${NAME}</item>
      <item type="boardgameexpansion" id="1">${NAME}</item>
    </items>`;

    expect(parseSearchResponse(xml)).toHaveLength(1);
  });

  test.each(['<items total="0"></items>', '<items/>'])('returns no games for %s', (xml) => {
    expect(parseSearchResponse(xml)).toEqual([]);
  });
});

describe('parseThingResponse', () => {
  test('returns every field of a game', () => {
    const game = parseGame(`
      <thumbnail>https://images.test/small.png</thumbnail>
      <image>https://images.test/large.png</image>
      <name type="alternate" value="Hafenlichter"/>${NAME}
      <description>Guide the ships.</description>
      <yearpublished value="2020"/><minplayers value="2"/><maxplayers value="5"/>
      <playingtime value="45"/>${renderWeight('2.2795')}`);

    expect(game).toEqual({
      bggId: 7,
      title: 'Harbor Lights',
      yearPublished: 2020,
      thumbUrl: 'https://images.test/small.png',
      imageUrl: 'https://images.test/large.png',
      description: 'Guide the ships.',
      weight: 2.2795,
      minPlayers: 2,
      maxPlayers: 5,
      playingTimeMin: 45,
    });
  });

  test.each([
    ['1830', '1830'],
    ['Ships &amp; Sailors', 'Ships & Sailors'],
    ['Captain&#039;s Log', "Captain's Log"],
  ])('reads the name %s as the string %s', (value, expectedTitle) => {
    expect(parseGame(`<name type="primary" value="${value}"/>`).title).toBe(expectedTitle);
  });

  test('shortens a name to the longest title that a table accepts', () => {
    expect(parseGame(`<name value="${'a'.repeat(200)}"/>`).title).toHaveLength(120);
  });

  test.each([
    [renderWeight('1'), 1],
    [renderWeight('0'), null],
    ['', null],
  ])('reads the statistics %p as weight %p', (statistics, expectedWeight) => {
    expect(parseGame(NAME + statistics).weight).toBe(expectedWeight);
  });

  test.each([
    ['<thumbnail>//images.test/a.jpg</thumbnail>', 'https://images.test/a.jpg'],
    ['<thumbnail>\n  https://images.test/a.jpg\n</thumbnail>', 'https://images.test/a.jpg'],
    ['<thumbnail></thumbnail>', null],
    ['', null],
  ])('reads the image %p as %p', (thumbnail, expectedUrl) => {
    expect(parseGame(NAME + thumbnail).thumbUrl).toBe(expectedUrl);
  });

  test.each([
    ['Sail&amp;mdash;or &amp;quot;sink&amp;quot;', 'Sail—or "sink"'],
    ['First&amp;#10;Second\nThird', 'First\nSecond\nThird'],
    ['&amp;#195;&amp;#137;tat &amp;#226;&amp;#128;&amp;#147; fin', 'État – fin'],
    ['cr&amp;#233;&amp;#233; &amp;#151; fin', 'créé — fin'],
    ['Wait &amp;notice &amp;lt;b&amp;gt;', 'Wait &notice <b>'],
  ])('decodes the description %p as %p', (text, expectedDescription) => {
    expect(parseGame(`${NAME}<description>${text}</description>`).description).toBe(
      expectedDescription,
    );
  });

  test('does not return the items nested in versions', () => {
    const xml = `<items>
      <item id="1">${NAME}<versions><item id="9">${NAME}</item></versions></item>
      <item id="2">${NAME}</item>
    </items>`;

    expect(parseThingResponse(xml).map(({ bggId }) => bggId)).toEqual([1, 2]);
  });

  test('skips the error item of an invalid id', () => {
    expect(parseThingResponse('<items><item><error message="No"/></item></items>')).toEqual([]);
  });

  test.each([
    '<error message="Bad type"/>',
    '<error><message>Too fast.</message></error>',
    '<div class="messagebox">Read failure</div>',
  ])('throws for the document %s', (xml) => {
    expect(() => parseThingResponse(xml)).toThrow('root element must be "items"');
  });

  test('throws for a truncated document', () => {
    expect(() => parseThingResponse(`<items><item id="1">${NAME}`)).toThrow();
  });
});

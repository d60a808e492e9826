const assert = require('node:assert/strict');
const { test } = require('node:test');
const { buildPost, buildRss, parsePost, parsePosts, parseXml } = require('./testFeeds');

const FIRST_SEEN_AT = '2027-01-08T12:00:00.000Z';
const SENTENCE = 'La banda vuelve a los escenarios tras cinco años de silencio.';

const getTitles = (newsItems) => newsItems.map((item) => item.title);

for (const [title, expectedTitle] of [
  ['Sal &amp; Humo&#8217;s <em>tour</em>', 'Sal & Humo’s tour'],
  ['  Dos\n líneas<br>y otra ', 'Dos líneas y otra'],
  ['Directo <Madrid 1987> <3', 'Directo <Madrid 1987> <3'],
  ['Disco<script>alert(1)</script>', 'Disco'],
  ['', 'Sale en marzo.'],
]) {
  test(`the title ${JSON.stringify(title)} becomes ${expectedTitle}`, () => {
    assert.equal(parsePost({ title }).title, expectedTitle);
  });
}

test('an untitled post takes its first words as title', () => {
  const { title } = parsePost({ title: null, description: `Esta misma noche: ${SENTENCE}` });

  assert.equal(title, 'Esta misma noche: La banda vuelve a los escenarios tras cinco años de…');
});

test('an untitled post with only an image takes the title of the feed', () => {
  assert.equal(parsePost({ title: null, description: '<img src="a.jpg">' }).title, 'Blog de Acero');
});

for (const [pubDate, expectedInstant] of [
  ['Wed, 06 Jan 2027 18:30:00 +0100', '2027-01-06T17:30:00.000Z'],
  ['Mon, 6 January 27 18:30 EST', '2027-01-06T23:30:00.000Z'],
  ['Wed, 06 Jan 2027 18:30:00 CET', '2027-01-06T17:30:00.000Z'],
  ['06 Jan 2027 18:30:00', '2027-01-06T18:30:00.000Z'],
  ['2027-01-06T18:30:00.123-06:00', '2027-01-07T00:30:00.000Z'],
  ['2027-01-06 18:30:00 +0100', '2027-01-06T17:30:00.000Z'],
  ['mar., 06 ene. 2026 18:30:00 +0100', FIRST_SEEN_AT],
  ['03/04/2026', FIRST_SEEN_AT],
  ['Mon, 30 Nov -0001 00:00:00 +0000', FIRST_SEEN_AT],
  ['Thu, 01 Jan 1970 00:00:00 +0000', FIRST_SEEN_AT],
]) {
  test(`the pubDate ${pubDate} gives ${expectedInstant}`, () => {
    assert.equal(parsePost({ pubDate }).publishedAt, expectedInstant);
  });
}

for (const [fields, expectedLink] of [
  [{ link: '/2027/disco' }, 'https://blog.test/2027/disco'],
  [{ link: null }, 'https://blog.test/?p=1'],
  [{ link: 'javascript:alert(1)', guid: 'post-1' }, null],
]) {
  test(`the link ${fields.link} becomes ${expectedLink}`, () => {
    assert.equal(parsePost(fields).link, expectedLink);
  });
}

for (const [rule, fields, expectedExcerpt] of [
  [
    'ends after a whole sentence',
    { description: `${SENTENCE} `.repeat(6) },
    `${SENTENCE} ${SENTENCE} ${SENTENCE}`,
  ],
  [
    'cuts a long sentence after a word',
    { description: 'acero '.repeat(60) },
    `${'acero '.repeat(35)}acero…`,
  ],
  [
    'does not end after an abbreviation',
    { description: `${SENTENCE} ${SENTENCE} Habla el Sr. Rivas ${'y '.repeat(80)}` },
    `${SENTENCE} ${SENTENCE}`,
  ],
  ['prefers a complete summary', { 'content:encoded': SENTENCE }, 'Sale en marzo.'],
  [
    'prefers the body to a cut summary',
    { description: 'La banda [&#8230;]', 'content:encoded': SENTENCE },
    SENTENCE,
  ],
  [
    'skips a byline and a heading',
    { description: `<p>Por Ana</p><h2>Regreso</h2><p>${SENTENCE}</p>` },
    SENTENCE,
  ],
  [
    'omits "Continue reading"',
    { description: 'La banda vuelve &#8230; <a href="/?p=1">Continue reading →</a>' },
    'La banda vuelve…',
  ],
  [
    'omits the English feed footer',
    { description: `${SENTENCE} The post Disco appeared first on Blog.` },
    SENTENCE,
  ],
  [
    'omits the Spanish feed footer',
    { description: `<p>${SENTENCE}</p><p>La entrada Disco se publicó primero en Blog.</p>` },
    SENTENCE,
  ],
]) {
  test(`the excerpt ${rule}`, () => {
    assert.equal(parsePost(fields).excerpt, expectedExcerpt);
  });
}

test('categories omit defaults, scheme URLs and repeats', () => {
  const extraXml = [
    'Dräkon',
    'Uncategorized',
    'Sin categoría',
    'http://schemas.test/kind#post',
    'DRAKON',
    'Sal &amp;amp; Humo',
  ]
    .map((category) => `<category>${category}</category>`)
    .join('');

  assert.deepEqual(parsePost({ extraXml }).categories, ['Dräkon', 'Sal & Humo']);
});

test('readingMinutes counts 200 words a minute', () => {
  assert.equal(parsePost({ description: 'acero '.repeat(800) }).readingMinutes, 4);
});

test('an entry without content is skipped with a warning', () => {
  const { newsItems, warnings } = parseXml(
    buildRss([{ title: null, description: null }, buildPost(2)]),
  );

  assert.deepEqual(getTitles(newsItems), ['Post 2']);
  assert.deepEqual(warnings, ['Feed entry 1 was skipped: it has no title, text or image']);
});

test('an entry with an unescaped ampersand and an unclosed tag does not stop the others', () => {
  const extraXml = '<title>Sal & Humo</title><description>Uno<br>dos&nbsp;<b>tres</description>';
  const posts = [{ title: null, description: null, extraXml }, buildPost(2)];

  assert.deepEqual(getTitles(parsePosts(posts)), ['Sal & Humo', 'Post 2']);
});

test('a post that appears twice in a feed gives one item', () => {
  assert.deepEqual(getTitles(parsePosts([{ title: 'Nuevo' }, { title: 'Viejo' }])), ['Nuevo']);
});

for (const fields of [{ guid: 'same' }, { guid: null, link: 'https://blog.test/' }]) {
  test(`different posts that share ${JSON.stringify(fields)} give separate items`, () => {
    const posts = [buildPost(1, fields), buildPost(2, fields)];

    assert.deepEqual(getTitles(parsePosts(posts)), ['Post 1', 'Post 2']);
  });
}

test('an Atom entry gives its alternate link, enclosure and plain-text summary', () => {
  const { newsItems } = parseXml(`<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/blog/">
    <entry>
      <id>tag:blog.test,2027:1</id><title>Crónica</title><category term="Directos"/>
      <link rel="replies" href="comentarios"/><link href="cronica"/>
      <link rel="enclosure" type="image/jpeg" href="/sala.jpg"/>
      <published>2027-01-05T10:00:00Z</published><updated>2027-01-07T10:00:00Z</updated>
      <summary type="text">Sal&amp;nbsp;y &lt;humo&gt;</summary>
    </entry></feed>`);

  const { id, ...fields } = newsItems[0];
  assert.deepEqual(fields, {
    guid: 'tag:blog.test,2027:1',
    title: 'Crónica',
    link: 'https://blog.test/blog/cronica',
    publishedAt: '2027-01-05T10:00:00.000Z',
    imageUrl: 'https://blog.test/sala.jpg',
    excerpt: 'Sal y <humo>',
    bodyHtml: '<p>Sal y &lt;humo&gt;</p>',
    categories: ['Directos'],
    readingMinutes: 1,
  });
});

for (const lineEnd of ['\r\n', '\r']) {
  test(`the line end ${JSON.stringify(lineEnd)} gives the same items as a line feed`, () => {
    const xml = buildRss([
      { description: 'Uno\n\nDos' },
      buildPost(2, { description: '<pre>a\nb</pre>' }),
    ]);

    assert.deepEqual(parseXml(xml.replaceAll('\n', lineEnd)), parseXml(xml));
  });
}

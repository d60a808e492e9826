const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { DomUtils, parseDocument } = require('htmlparser2');
const { cleanArticle } = require('../../services/news/cleanArticle');

const cleanBody = (html) =>
  cleanArticle(html, 'https://blog.test/post', [{ url: 'https://blog.test/lead.jpg' }]).bodyHtml;

const VIDEO_URL = 'https://www.youtube.com/watch?v=aaaaaaaaaaa';
const VIDEO_START_TAG = `<a href="${VIDEO_URL}" data-video-id="aaaaaaaaaaa">`;
const IMAGE = '<img src="https://blog.test/a.jpg" alt="">';
const CAPTIONED_FIGURE = `<figure>${IMAGE}<figcaption>Pie</figcaption></figure>`;
const LONG_LINE = 'acero '.repeat(30).trim();

for (const [rule, html, expectedHtml] of [
  [
    'keeps a video and removes a script and a javascript: link',
    '<iframe src="//www.youtube.com/embed/aaaaaaaaaaa?rel=0"></iframe><script>alert(1)</script><a href="javascript:alert(1)">Pulsa</a>',
    `<p>${VIDEO_START_TAG}${VIDEO_URL}</a></p><p>Pulsa</p>`,
  ],
  [
    'gives a titled video its own paragraph',
    '<p>Mira: <iframe title="Sal &amp; Humo" src="https://www.youtube-nocookie.com/embed/aaaaaaaaaaa"/> Fin</p>',
    `<p>Mira:</p><p>${VIDEO_START_TAG}Sal &amp; Humo</a></p><p>Fin</p>`,
  ],
  [
    'links to another player',
    '<iframe src="https://open.spotify.com/embed/album/1"></iframe>',
    '<p><a href="https://open.spotify.com/embed/album/1">open.spotify.com</a></p>',
  ],
  [
    'prefers the fallback link of a player',
    '<iframe src="https://player.test/1"><a href="https://band.test/album">Disco</a></iframe>',
    '<p><a href="https://band.test/album">Disco</a></p>',
  ],
  [
    'links to an audio file',
    '<audio><source src="/tema.mp3"></audio>',
    '<p><a href="https://blog.test/tema.mp3">tema.mp3</a></p>',
  ],
  ['removes a player without a web URL', '<iframe src="data:text/html,a">a</iframe>', ''],
  [
    'maps tags to the supported set',
    '<h1>A</h1><h5>B</h5><b>c</b> <i>d</i> <del>e</del> <font color="red">f</font>',
    '<h2>A</h2><h3>B</h3><p><strong>c</strong> <em>d</em> <s>e</s> f</p>',
  ],
  [
    'resolves links and removes other attributes',
    '<p style="color:red"><a href="/gira" onclick="x()">Gira</a> <a href="mailto:a@blog.test">Correo</a></p>',
    '<p><a href="https://blog.test/gira">Gira</a> <a href="mailto:a@blog.test">Correo</a></p>',
  ],
  ['removes empty paragraphs', '<p>&nbsp;</p><p><b> </b><br></p><p>A</p><hr>', '<p>A</p>'],
  ['splits paragraphs at a run of br', '<br>A<br>B<br> <br><br>C<br>', '<p>A<br>B</p><p>C</p>'],
  [
    'groups short div lines between empty ones',
    '<div>A</div><div>B</div><div>&nbsp;</div><div>C</div><div><br></div><div>D</div>',
    '<p>A<br>B</p><p>C</p><p>D</p>',
  ],
  [
    'makes a paragraph of each long div',
    `<div>${LONG_LINE}</div>`.repeat(2),
    `<p>${LONG_LINE}</p>`.repeat(2),
  ],
  [
    'splits plain text at blank lines',
    'Una frase\nlarga.\n\nOtra.',
    '<p>Una frase larga.</p><p>Otra.</p>',
  ],
  [
    'moves emphasis inside its blocks',
    '<b><div>A</div><div>B</div></b>',
    '<p><strong>A</strong><br><strong>B</strong></p>',
  ],
  [
    'makes a paragraph of each table row',
    '<table><tr><th>Día</th><th>Ciudad</th></tr><tr><td>5</td> <td>Lugo</td></tr></table>',
    '<p>Día · Ciudad</p><p>5 · Lugo</p>',
  ],
  [
    'converts a Blogger caption table',
    '<table class="tr-caption-container"><tr><td><img src="a.jpg"></td></tr><tr><td class="tr-caption">Pie</td></tr></table>',
    CAPTIONED_FIGURE,
  ],
  [
    'converts a WordPress caption',
    '<div class="wp-caption"><img src="a.jpg"><p class="wp-caption-text">Pie</p></div>',
    CAPTIONED_FIGURE,
  ],
  [
    'removes the caption of the lead image',
    '<figure><img src="lead.jpg"><figcaption>Pie</figcaption></figure>',
    '',
  ],
  [
    'moves an image out of its link and paragraph',
    '<p>A <a href="a.jpg"><img src="a.jpg"></a> B</p>',
    `<p>A</p><figure>${IMAGE}</figure><p>B</p>`,
  ],
  [
    'keeps only numeric image dimensions',
    '<img src="a.jpg" alt="Sala" width="100%" height="300px">',
    '<figure><img src="https://blog.test/a.jpg" alt="Sala" height="300"></figure>',
  ],
  [
    'shows a lazy-loaded image once',
    '<img data-src="a.jpg"><noscript><img src="a.jpg"></noscript>',
    `<figure>${IMAGE}</figure>`,
  ],
  [
    'keeps nested lists',
    '<ul> <li>A</li><li></li><li>B<ol><li>C</li></ol></li></ul>',
    '<ul><li>A</li><li><p>B</p><ol><li>C</li></ol></li></ul>',
  ],
  [
    'wraps quoted text in paragraphs',
    '<blockquote>A</blockquote>',
    '<blockquote><p>A</p></blockquote>',
  ],
  [
    'keeps the whitespace of pre',
    '<pre>e|-0-  &lt;<br>B|-1-</pre>',
    '<pre>e|-0-  &lt;\nB|-1-</pre>',
  ],
  [
    'removes share buttons',
    '<p>A</p><div class="sharedaddy"><h3>Comparte</h3></div><a href="https://www.facebook.com/sharer/sharer.php?u=a">Facebook</a>',
    '<p>A</p>',
  ],
  [
    'removes the feed footer',
    '<p>A</p><p>The post <a href="/post">A</a> appeared first on Blog.</p><img src="http://feeds.feedburner.com/~r/a/~4/b">',
    '<p>A</p>',
  ],
  [
    'removes a read-more link only if it targets the post',
    '<a href="/otro">Leer más</a> <a href="/post#more-1">Seguir leyendo</a>',
    '<p><a href="https://blog.test/otro">Leer más</a></p>',
  ],
  ['keeps the text of 5,000 nested elements', `${'<div>'.repeat(5000)}A`, '<p>A</p>'],
]) {
  test(`cleanArticle ${rule}`, () => {
    assert.equal(cleanBody(html), expectedHtml);
  });
}

test('cleanArticle cuts a long body to 60,000 bytes of well-formed HTML', () => {
  const bodyHtml = cleanBody('<p><b>Ñandú 🤘</b></p>'.repeat(5000));

  assert.ok(Buffer.byteLength(bodyHtml) <= 60_000);
  assert.match(bodyHtml, /^(<p><strong>Ñandú 🤘<\/strong><\/p>){1600,}<p>[^<]*…<\/p>$/);
});

const SUPPORTED_TAGS =
  'p h2 h3 blockquote ul ol li pre hr br figure figcaption img a strong em u s code'.split(' ');
const OTHER_TAGS = 'div table tr td h1 b span iframe video script style svg object'.split(' ');
const PATTERN_BY_ATTRIBUTE = {
  href: /^(https?|mailto):/,
  src: /^https?:/,
  alt: /^/,
  width: /^\d+$/,
};

const tagArbitrary = fc.constantFrom(...SUPPORTED_TAGS, ...OTHER_TAGS);
const startTagArbitrary = fc
  .tuple(
    tagArbitrary,
    fc.constantFrom('href', 'src', 'width', 'onerror', 'style'),
    fc.constantFrom('/a.jpg', 'javascript:a()', ' JaVa\tscript:a()', 'data:,a', 'mailto:a', '300'),
  )
  .map(([tag, attribute, value]) => `<${tag} ${attribute}="${value}">`);
const htmlArbitrary = fc
  .array(
    fc.oneof(
      startTagArbitrary,
      tagArbitrary.map((tag) => `</${tag}>`),
      fc.string(),
    ),
    { size: 'medium' },
  )
  .map((tokens) => tokens.join(''));

test('cleanArticle emits only supported tags and attributes for any markup', () => {
  const assertSupported = (html) => {
    const { children } = parseDocument(cleanBody(html));
    for (const { name, attribs } of DomUtils.findAll(() => true, children)) {
      assert.ok(SUPPORTED_TAGS.includes(name), name);
      for (const [attribute, value] of Object.entries(attribs)) {
        assert.match(value, PATTERN_BY_ATTRIBUTE[attribute]);
      }
    }
  };

  fc.assert(fc.property(htmlArbitrary, assertSupported), { seed: 1, numRuns: 300 });
});

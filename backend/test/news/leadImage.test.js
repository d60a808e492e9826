const assert = require('node:assert/strict');
const { test } = require('node:test');
const { parsePost } = require('./testFeeds');

const UPLOADS_URL = 'https://blog.test/wp-content/uploads';
const BLOGGER_URL = 'https://blogger.googleusercontent.com/img/b/AbC';
const CONTENT_IMAGE = '<img src="/sala.jpg">';

test('an emoji becomes text and a lazy-loaded picture becomes the image', () => {
  const { imageUrl, bodyHtml } = parsePost({
    description:
      '<img class="wp-smiley" alt="🤘"> Lleno<img src="data:image/gif;base64,R0lG" data-src="/fotos/sala.jpg">',
  });

  assert.equal(imageUrl, 'https://blog.test/fotos/sala.jpg');
  assert.equal(bodyHtml, '<p>🤘 Lleno</p>');
});

for (const [description, extraXml] of [
  ['media content', '<media:content url="/portada.jpg" medium="image"/>'],
  ['a media thumbnail', '<media:thumbnail url="/portada.jpg"/>'],
  ['an enclosure', '<enclosure url="/portada.jpg" type="image/jpeg" length="1"/>'],
]) {
  test(`imageUrl prefers ${description} to the first content image`, () => {
    assert.equal(
      parsePost({ extraXml, description: CONTENT_IMAGE }).imageUrl,
      'https://blog.test/portada.jpg',
    );
  });
}

for (const [description, { html = '', extraXml }] of [
  ['an audio enclosure', { extraXml: '<enclosure url="/a.mp3" type="audio/mpeg" length="1"/>' }],
  [
    'an avatar',
    { extraXml: '<media:content url="https://0.gravatar.com/avatar/a" medium="image"/>' },
  ],
  ['a 72-pixel thumbnail', { extraXml: '<media:thumbnail url="/a.jpg" width="72" height="72"/>' }],
  ['a tracking pixel', { html: '<img src="/count.gif" width="1" height="1">' }],
  ['a tracker without a size', { html: '<img src="https://pixel.wp.com/b.gif?post=1">' }],
  ['an emoji without a class', { html: '<img src="https://s.w.org/images/core/emoji/1f918.png">' }],
]) {
  test(`imageUrl skips ${description}`, () => {
    assert.equal(
      parsePost({ extraXml, description: html + CONTENT_IMAGE }).imageUrl,
      'https://blog.test/sala.jpg',
    );
  });
}

for (const [url, expectedUrl] of [
  [`${BLOGGER_URL}/s72-w400-h400-c/a.jpg`, `${BLOGGER_URL}/s1200/a.jpg`],
  [`${BLOGGER_URL}=s72-c`, `${BLOGGER_URL}=s1200`],
  [
    'https://img.youtube.com/vi/aaaaaaaaaaa/default.jpg',
    'https://i.ytimg.com/vi/aaaaaaaaaaa/hqdefault.jpg',
  ],
]) {
  test(`imageUrl enlarges the only image ${url}`, () => {
    assert.equal(
      parsePost({ extraXml: `<media:thumbnail url="${url}" width="72"/>` }).imageUrl,
      expectedUrl,
    );
  });
}

for (const [leadUrl, bodyUrl] of [
  [`${UPLOADS_URL}/a-scaled.jpg`, `${UPLOADS_URL}/a-300x200.jpg`],
  [`${UPLOADS_URL}/a.jpg`, `${UPLOADS_URL}/a.jpg?w=820`],
  [
    `${UPLOADS_URL}/a.jpg`,
    'https://i0.wp.com/blog.test/wp-content/uploads/a.jpg?resize=9%2C9&ssl=1',
  ],
  [`${BLOGGER_URL}/s72-c/a.jpg`, `${BLOGGER_URL}/w400-h400/a.jpg`],
]) {
  test(`bodyHtml omits the lead image repeated as ${bodyUrl}`, () => {
    const { bodyHtml } = parsePost({
      extraXml: `<media:thumbnail url="${leadUrl}"/>`,
      description: `<figure><a href="${leadUrl}"><img src="${bodyUrl}"></a></figure><p>Texto</p>`,
    });

    assert.equal(bodyHtml, '<p>Texto</p>');
  });
}

test('bodyHtml keeps an image that differs from the lead image only in its query', () => {
  const { bodyHtml } = parsePost({ description: '<img src="/foto?id=1"><img src="/foto?id=2">' });

  assert.equal(bodyHtml, '<figure><img src="https://blog.test/foto?id=2" alt=""></figure>');
});

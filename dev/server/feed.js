const { generateRssFeed } = require('feedsmith');
const { BLOG_NAME } = require('./page');

const buildFeedItem = (article, blogUrl) => ({
  title: article.title,
  link: `${blogUrl}${article.path}`,
  // A guid without the host keeps an article one item when `dev` and `dev:phone` share data.
  guid: { value: `https://blog.estruendo.test/?name=${article.slug}`, isPermaLink: false },
  pubDate: article.publishedAt,
  categories: [article.section, ...article.bandNames].map((name) => ({ name })),
  description: article.excerpt,
  dc: { creators: ['Redacción'] },
  content: { encoded: article.bodyHtml.replaceAll(/(href|src)="\//g, `$1="${blogUrl}/`) },
  media: { contents: [{ url: `${blogUrl}${article.imagePath}`, medium: 'image' }] },
});

/** Returns an RSS 2.0 document with the elements that WordPress writes. */
const renderFeed = (articles, blogUrl) =>
  generateRssFeed({
    title: BLOG_NAME,
    link: blogUrl,
    description: 'Crónicas, entrevistas y lanzamientos de rock y metal',
    language: 'es',
    items: articles.map((article) => buildFeedItem(article, blogUrl)),
  });

module.exports = { renderFeed };

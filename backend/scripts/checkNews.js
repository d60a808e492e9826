// Prints the NewsItems of a feed as a JSON array, in feed order. It stores nothing.
const { createFeedClient } = require('../adapters/feedClient');
const { parseNewsItems } = require('../services/news/parseNewsItems');
const { resolveUrl } = require('../services/news/urls');

const checkNews = async (feedUrl) => {
  if (!resolveUrl(feedUrl)) {
    throw new Error(
      'Usage: npm run -s news:check -- URL, where URL starts with http:// or https://',
    );
  }
  const download = await createFeedClient(feedUrl).downloadFeed();
  const { newsItems, warnings } = parseNewsItems(download, new Date());
  warnings.forEach((warning) => console.error(warning));
  console.log(JSON.stringify(newsItems, null, 2));
};

checkNews(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});

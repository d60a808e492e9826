const { HOUR_MS } = require('@estruendo/common/durations');
const express = require('express');
const escape = require('lodash/escape');
const sampleArticles = require('../data/articles.json');
const { ARTWORK_DIRECTORY } = require('../stack/paths');
const { renderFeed } = require('./feed');
const { renderPage } = require('./page');

const dateFormat = new Intl.DateTimeFormat('es', { dateStyle: 'long' });

const renderHeading = (article, headingTag) => `
  <img src="${article.imagePath}" alt="">
  <small>${escape(article.section)} · ${dateFormat.format(article.publishedAt)}</small>
  <${headingTag}>${escape(article.title)}</${headingTag}>`;

const renderSummary = (article) =>
  `<a href="${article.path}">${renderHeading(article, 'h2')}<p>${escape(article.excerpt)}</p></a>`;

const renderArticle = (article) =>
  `<article class="column">${renderHeading(article, 'h1')}${article.bodyHtml}</article>`;

/** Serves the sample articles, dated back from `now`, with feed links that start with `blogUrl`. */
const createBlogRouter = (blogUrl, now) => {
  const articles = sampleArticles.map((article) => ({
    ...article,
    path: `/${article.slug}/`,
    imagePath: `/images/${article.artwork}.webp`,
    publishedAt: new Date(now - article.hoursAgo * HOUR_MS),
  }));

  const router = express.Router();
  router.use('/images', express.static(ARTWORK_DIRECTORY, { maxAge: '1d' }));
  router.get('/', (request, response) => {
    const summariesHtml = articles.map(renderSummary).join('');
    response.send(renderPage('Portada', `<div class="grid">${summariesHtml}</div>`));
  });
  router.get('/feed', (request, response) => {
    response.type('application/rss+xml').send(renderFeed(articles, blogUrl));
  });
  for (const article of articles) {
    router.get(article.path, (request, response) => {
      response.send(renderPage(article.title, renderArticle(article)));
    });
  }
  return router;
};

module.exports = { createBlogRouter };

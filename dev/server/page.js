const fs = require('node:fs');
const path = require('node:path');
const escape = require('lodash/escape');

const BLOG_NAME = 'Ruido de Fondo';
const STYLE_SHEET = fs.readFileSync(path.join(__dirname, 'style.css'), 'utf8');

const renderPage = (title, bodyHtml) => `<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)} · ${BLOG_NAME}</title>
    <link rel="icon" href="data:,">
    <link rel="alternate" type="application/rss+xml" href="/feed/">
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header><a href="/">${BLOG_NAME}</a><a href="/feed/">RSS</a><a href="/mail">Correo</a></header>
    <main>${bodyHtml}</main>
    <footer>Blog de ejemplo para el desarrollo de Estruendo. Todo su contenido es ficticio.</footer>
  </body>
</html>`;

module.exports = { BLOG_NAME, renderPage };

const { PRIVACY_POLICY } = require('@estruendo/common/privacyPolicy');
const escape = require('lodash/escape');
const { buildContentSecurityPolicy } = require('../../utils/contentSecurityPolicy');

const STYLE = `
  body { max-width: 40rem; margin: auto; padding: 1.5rem; font: 1.05rem/1.6 system-ui, sans-serif; }
  header { display: flex; gap: 1rem; padding-bottom: 1rem; border-bottom: 4px solid #8a2be2; }
  header strong { flex: 1; letter-spacing: 0.1em; text-transform: uppercase; }
  h1, h2 { margin-top: 2rem; line-height: 1.2; }
  a { color: inherit; overflow-wrap: anywhere; }
`;

const CONTENT_SECURITY_POLICY = buildContentSecurityPolicy({ style: STYLE });

const renderParagraph = (text) => `<p>${escape(text)}</p>`;

const renderSection = ({ title, paragraphs }) =>
  `<h2>${escape(title)}</h2>${paragraphs.map(renderParagraph).join('')}`;

// The last of `sections` introduces the contact address.
const renderPage = ({ title, paragraphs, sections }, { language, supportEmail }) => `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <title>${escape(title)} · Estruendo</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark light">
    <style>${STYLE}</style>
  </head>
  <body>
    <header>
      <strong>Estruendo</strong>
      <a href="?language=es" lang="es">Español</a>
      <a href="?language=en" lang="en">English</a>
    </header>
    <main>
      <h1>${escape(title)}</h1>
      ${paragraphs.map(renderParagraph).join('')}
      ${sections.map(renderSection).join('')}
      <p><a href="mailto:${escape(supportEmail)}">${escape(supportEmail)}</a></p>
    </main>
  </body>
</html>`;

/** `options` is `{ language, supportEmail }`, as for buildAccountDeletionPage. */
const buildPrivacyPage = (options) => {
  const { title, summary, sections } = PRIVACY_POLICY[options.language];
  return renderPage({ title, paragraphs: [summary], sections: Object.values(sections) }, options);
};

const buildAccountDeletionPage = (options) => {
  const { deletion, contact } = PRIVACY_POLICY[options.language].sections;
  return renderPage({ ...deletion, sections: [contact] }, options);
};

module.exports = { CONTENT_SECURITY_POLICY, buildPrivacyPage, buildAccountDeletionPage };

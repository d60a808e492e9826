const { GOOGLE_RETURN_URL } = require('@estruendo/common/googleSignIn');
const { buildContentSecurityPolicy } = require('../../utils/contentSecurityPolicy');

const LINK_TEXT_BY_LANGUAGE = { es: 'Volver a Estruendo', en: 'Back to Estruendo' };

// Google's response is in the fragment, which reaches this script and never the server. The link
// is for browsers that open an app only after a tap.
const SCRIPT = `
  const link = document.querySelector('a');
  link.href = '${GOOGLE_RETURN_URL}' + location.hash;
  history.replaceState(null, '', location.pathname);
  location.replace(link.href);
`;

const STYLE = `
  body { display: grid; place-items: center; min-height: 90vh; font: bold 1.1rem sans-serif; }
  a { padding: 1rem 1.5rem; background: CanvasText; color: Canvas; text-decoration: none; }
`;

const CONTENT_SECURITY_POLICY = buildContentSecurityPolicy({ script: SCRIPT, style: STYLE });

const buildGoogleRedirectPage = (language) => `<!doctype html>
<html lang="${language}">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark light">
    <title>Estruendo</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <a>${LINK_TEXT_BY_LANGUAGE[language]}</a>
    <script>${SCRIPT}</script>
  </body>
</html>`;

module.exports = { CONTENT_SECURITY_POLICY, buildGoogleRedirectPage };

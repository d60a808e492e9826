const {
  CONTENT_SECURITY_POLICY,
  buildAccountDeletionPage,
  buildPrivacyPage,
} = require('../services/accounts/privacyPages');

const createPageController =
  (buildPage) =>
  (request, response, { supportEmail }) => {
    const language = request.input.language ?? request.language;
    response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    response.send(buildPage({ language, supportEmail }));
  };

const getSupportContact = (request, response, { supportEmail }) => {
  response.json({ supportEmail });
};

module.exports = {
  getPrivacyPage: createPageController(buildPrivacyPage),
  getAccountDeletionPage: createPageController(buildAccountDeletionPage),
  getSupportContact,
};

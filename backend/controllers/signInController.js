const { SIGN_IN_RESEND_DELAY_SECONDS } = require('@estruendo/common/schemas/signIn');
const { issueCustomToken } = require('../services/accounts/customTokens');
const {
  CONTENT_SECURITY_POLICY,
  buildGoogleRedirectPage,
} = require('../services/accounts/googleRedirectPage');
const { consumeSignInCode, sendSignInCode } = require('../services/accounts/signInCodes');

const requestSignInCode = async (request, response, dependencies) => {
  const { input, language, now } = request;
  const clientIp = dependencies.getClientIp(request);
  await sendSignInCode({ email: input.email, language, clientIp, now }, dependencies);
  response.json({ resendDelaySeconds: SIGN_IN_RESEND_DELAY_SECONDS });
};

const verifySignInCode = async (request, response, { hashKey }) => {
  await consumeSignInCode(request.input, { now: request.now, hashKey });
  response.json({ customToken: await issueCustomToken(request.input.email) });
};

const getGoogleRedirect = (request, response) => {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  response.send(buildGoogleRedirectPage(request.language));
};

module.exports = { requestSignInCode, verifySignInCode, getGoogleRedirect };

const { SIGN_IN_RESEND_DELAY_SECONDS } = require('@estruendo/common/schemas/signIn');
const {
  CONTENT_SECURITY_POLICY,
  buildGoogleRedirectPage,
} = require('../services/accounts/googleRedirectPage');
const { exchangeSignInCode, sendSignInCode } = require('../services/accounts/signInCodes');
const { getIpRange } = require('../utils/ipRange');

const requestSignInCode = async (request, response, dependencies) => {
  const { input, language, now } = request;
  const ipRange = getIpRange(dependencies.getClientIp(request));
  await sendSignInCode({ email: input.email, language, ipRange, now }, dependencies);
  response.json({ resendDelaySeconds: SIGN_IN_RESEND_DELAY_SECONDS });
};

const verifySignInCode = async (request, response, { hashKey }) => {
  const customToken = await exchangeSignInCode(request.input, { now: request.now, hashKey });
  response.json({ customToken });
};

const getGoogleRedirect = (request, response) => {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  response.send(buildGoogleRedirectPage(request.language));
};

module.exports = { requestSignInCode, verifySignInCode, getGoogleRedirect };

const { getAuth } = require('firebase-admin/auth');
const attempt = require('lodash/attempt');
const { findUser } = require('../models/userModel');
const { ApiError } = require('../utils/ApiError');

// Any other error is a fault of the Auth service, which must not sign the member out.
const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

// The Admin SDK also reports a failed download of Google's public keys as auth/argument-error.
const KEY_DOWNLOAD_ERROR_PATTERN = /^Error (fetching public keys|while making request)/;

// The Admin SDK throws an error without a code for a payload in which these claims are not strings.
const hasStringClaims = (idToken) => {
  const [, payload = ''] = idToken.split('.');
  const claims = attempt(JSON.parse, Buffer.from(payload, 'base64url').toString());
  return ['aud', 'iss', 'sub'].every((name) => typeof claims?.[name] === 'string');
};

const hasAuthorization = (request) => Boolean(request.get('Authorization'));

const verifyBearerToken = async (request) => {
  const idToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken || !hasStringClaims(idToken)) {
    throw new ApiError(401, 'unauthenticated', 'Authorization must hold a Bearer ID token');
  }
  try {
    // Without checkRevoked, production accepts a deleted user's token until it expires.
    return await getAuth().verifyIdToken(idToken, true);
  } catch (error) {
    if (
      REFUSED_TOKEN_CODES.includes(error.code) &&
      !KEY_DOWNLOAD_ERROR_PATTERN.test(error.message)
    ) {
      throw new ApiError(401, 'unauthenticated', `The ID token was refused: ${error.code}`);
    }
    throw error;
  }
};

/**
 * Enforces a route's `access`: `guest`, `signedIn` (sets `request.token`), `member` or `editor`
 * (also set `request.user`). A guest route's optional `requiresMember(request)` raises its access
 * for that request.
 */
const requireAccess = async (route, request) => {
  const access = route.requiresMember?.(request) ? 'member' : route.access;
  if (access === 'guest') {
    return;
  }

  request.token = await verifyBearerToken(request);
  if (access === 'signedIn') {
    return;
  }

  request.user = await findUser(request.token.uid);
  if (!request.user) {
    throw new ApiError(401, 'profileMissing', 'The account has no profile; call initializeProfile');
  }
  if (access !== 'member' && request.user.role !== 'editor') {
    throw new ApiError(403, 'forbidden', `${route.name} requires the editor role`);
  }
};

module.exports = { hasAuthorization, requireAccess };

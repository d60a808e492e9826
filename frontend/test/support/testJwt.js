/** Returns an unsigned token, for code that only reads `claims`. */
export const buildTestJwt = (claims) =>
  `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

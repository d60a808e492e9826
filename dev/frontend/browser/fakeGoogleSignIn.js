/** Signs in as `email`. The Auth emulator accepts JSON claims in place of a Google ID token. */
export const fakeGoogleSignIn = {
  email: 'google@estruendo.test',
  requestIdToken: async () => {
    const { email } = fakeGoogleSignIn;
    return JSON.stringify({ sub: email, email, email_verified: true });
  },
};

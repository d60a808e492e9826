export const fakeGoogleSignIn = null;

export const createGoogleSignIn = () => null;

// The page that getGoogleRedirect serves opens this URL, followed by Google's response fragment.
const GOOGLE_RETURN_URL = 'estruendo://google-sign-in';

module.exports = { GOOGLE_RETURN_URL };

// An uploaded image's URL is relative to the API, so stored records hold no host name.
const buildUploadedImageUrl = (imageId) => `getImage?id=${imageId}`;

/** Returns the id of an uploaded image's `url`, or null for any other value. */
const parseUploadedImageId = (url) => /^getImage\?id=(?!__)([\w-]{1,128})$/.exec(url)?.[1] ?? null;

const resolveImageUrl = (url, apiUrl) => (parseUploadedImageId(url) ? `${apiUrl}/${url}` : url);

module.exports = { buildUploadedImageUrl, parseUploadedImageId, resolveImageUrl };

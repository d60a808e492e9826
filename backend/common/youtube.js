const VIDEO_URL_PATTERN =
  /^(?:https?:)?(?:\/\/)?(?:[\w-]+\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:(?:embed|shorts|live|v)\/|watch\/?\?(?:[^#]*&)?v=))([\w-]{11})(?![\w-])/i;

// The path of an embedded playlist has the length of a video id.
const PLAYLIST_PATH = 'videoseries';

/** Returns the video id of any YouTube video `url`, or null for another URL. */
const parseYouTubeVideoId = (url) => {
  const videoId = VIDEO_URL_PATTERN.exec(url.trim())?.[1];
  return videoId && videoId !== PLAYLIST_PATH ? videoId : null;
};

const buildYouTubeUrl = (videoId) => `https://www.youtube.com/watch?v=${videoId}`;

// hqdefault.jpg exists for every video; maxresdefault.jpg does not.
const buildYouTubeThumbnailUrl = (videoId) => `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`;

module.exports = { parseYouTubeVideoId, buildYouTubeUrl, buildYouTubeThumbnailUrl };

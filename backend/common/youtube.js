const VIDEO_URL_PATTERN =
  /^(?:https?:)?(?:\/\/)?(?:[\w-]+\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:(?:embed|shorts|live|v)\/|watch\/?\?(?:[^#]*&)?v=))([\w-]{11})(?![\w-])/i;

// The paths of an embedded playlist and of a channel's live stream have the length of a video id.
const RESERVED_PATHS = ['videoseries', 'live_stream'];

/** Returns the video id of any YouTube video `url`, or null for another URL. */
const parseYouTubeVideoId = (url) => {
  const videoId = VIDEO_URL_PATTERN.exec(url.trim())?.[1];
  return videoId && !RESERVED_PATHS.includes(videoId) ? videoId : null;
};

const buildYouTubeUrl = (videoId) => `https://www.youtube.com/watch?v=${videoId}`;

// hqdefault.jpg exists for every video; maxresdefault.jpg does not.
const buildYouTubeThumbnailUrl = (videoId) => `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`;

module.exports = { parseYouTubeVideoId, buildYouTubeUrl, buildYouTubeThumbnailUrl };

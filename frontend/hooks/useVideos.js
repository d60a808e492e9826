import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';

const RELATED_VIDEO_COUNT = 6;

/** `filters` is `{ bandId, searchText }`. */
export const useVideoList = (filters) =>
  usePagedQuery('listVideos', filters, { placeholderData: keepPreviousData });

/** `data` is the band's other videos, followed by the newest ones. */
export const useRelatedVideos = (videoId, bandId) => {
  const bandQuery = usePagedQuery('listVideos', { bandId }, { enabled: Boolean(bandId) });
  const newestQuery = usePagedQuery('listVideos', {});
  const otherVideos = (newestQuery.data ?? []).filter(
    (video) => !bandId || video.bandId !== bandId,
  );
  const videos = [...(bandId ? (bandQuery.data ?? []) : []), ...otherVideos];
  return {
    ...newestQuery,
    data: videos.filter((video) => video.videoId !== videoId).slice(0, RELATED_VIDEO_COUNT),
  };
};

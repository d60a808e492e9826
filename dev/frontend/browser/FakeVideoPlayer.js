import { useEffect } from 'react';

/** YouTube's iframe, in place of the phone's WebView. */
const FakeVideoPlayer = ({ videoId, onReady, onError }) => {
  const url = `https://www.youtube.com/embed/${encodeURIComponent(videoId)}?autoplay=1`;

  // An iframe reports `load` even when YouTube is unreachable.
  useEffect(() => {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(onError);
  }, [url, onError]);

  return (
    <iframe
      title="YouTube"
      src={url}
      allow="autoplay; fullscreen"
      onLoad={onReady}
      style={{ flex: 1, border: 0 }}
    />
  );
};

export default FakeVideoPlayer;

import { applicationId } from 'expo-application';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { browser } from './browser';

// YouTube refuses to play (error 153) unless the Referer is the application id.
const getBaseUrl = () => `https://${applicationId.toLowerCase()}`;

const EMBED_URL_PREFIX = 'https://www.youtube.com/embed/';

// Android's WebView keeps playing in the background, which YouTube's terms forbid.
const buildPlayerHtml = (videoId) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black; }</style>
<div id="player"></div>
<script>
  function report(state) { window.ReactNativeWebView.postMessage(state); }
  function onYouTubeIframeAPIReady() {
    const player = new YT.Player('player', {
      videoId: "${encodeURIComponent(videoId)}",
      playerVars: { autoplay: 1, playsinline: 1, rel: 0, origin: "${getBaseUrl()}" },
      events: { onReady: () => report('ready'), onError: () => report('error') },
    });
    document.addEventListener('visibilitychange', () => document.hidden && player.pauseVideo());
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="report('error')"></script>`;

// Android reports `isTopFrame: true` for every request.
const isPlayerRequest = ({ url, isTopFrame }) =>
  !isTopFrame ||
  url.startsWith(EMBED_URL_PREFIX) ||
  ['about:blank', getBaseUrl(), `${getBaseUrl()}/`].includes(url);

/** Keeps the player page and its frames in the WebView; a link inside it opens outside. */
const shouldLoadRequest = (request) => {
  if (isPlayerRequest(request)) {
    return true;
  }
  browser.openExternalApp(request.url);
  return false;
};

const VideoPlayer = ({ videoId, onReady, onError }) => (
  <WebView
    source={{ html: buildPlayerHtml(videoId), baseUrl: getBaseUrl() }}
    allowsFullscreenVideo
    allowsInlineMediaPlayback
    mediaPlaybackRequiresUserAction={false}
    scrollEnabled={false}
    onShouldStartLoadWithRequest={shouldLoadRequest}
    onOpenWindow={({ nativeEvent }) => browser.openExternalApp(nativeEvent.targetUrl)}
    onMessage={({ nativeEvent }) => (nativeEvent.data === 'ready' ? onReady() : onError())}
    onError={() => onError()}
    // The system can end the page's process, which leaves the WebView blank.
    onContentProcessDidTerminate={() => onError()}
    onRenderProcessGone={() => onError()}
    style={styles.webView}
  />
);

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

export default VideoPlayer;

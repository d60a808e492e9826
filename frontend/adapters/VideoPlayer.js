import { applicationId } from 'expo-application';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { browser } from './browser';

// YouTube refuses to play (error 153) unless the Referer is the application id.
const getBaseUrl = () => `https://${applicationId.toLowerCase()}`;

const buildPlayerHtml = (videoId) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black; }</style>
<div id="player"></div>
<script>
  function report(state) { window.ReactNativeWebView.postMessage(state); }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      videoId: "${encodeURIComponent(videoId)}",
      playerVars: { autoplay: 1, playsinline: 1, rel: 0, origin: "${getBaseUrl()}" },
      events: { onReady: () => report('ready'), onError: () => report('error') },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="report('error')"></script>`;

/** Keeps the player page and its frames in the WebView; a link inside it opens outside. */
const shouldLoadRequest = ({ url, isTopFrame }) => {
  if (isTopFrame === false || ['about:blank', getBaseUrl(), `${getBaseUrl()}/`].includes(url)) {
    return true;
  }
  browser.openExternalApp(url);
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
    style={styles.webView}
  />
);

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

export default VideoPlayer;

import { render } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import VideoPlayer from '../../adapters/VideoPlayer';

jest.mock('expo-application', () => ({ applicationId: 'app.estruendo.Mobile' }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const renderWebViewProps = (props) => {
  render(<VideoPlayer videoId="aaaaaaaaaaa" {...props} />);
  return WebView.mock.lastCall[0];
};

test('the page has the application id as its origin', () => {
  expect(renderWebViewProps().source.baseUrl).toBe('https://app.estruendo.mobile');
});

test('a videoId from a link stays text inside the script', () => {
  const { source } = renderWebViewProps({ videoId: '"</script>' });

  expect(source.html).toContain('videoId: "%22%3C%2Fscript%3E"');
});

test('a player error calls onError', () => {
  const onError = jest.fn();

  renderWebViewProps({ onError }).onMessage({ nativeEvent: { data: 'error' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s calls onError', (name) => {
  const onError = jest.fn();

  renderWebViewProps({ onError })[name]();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('the page pauses the video when it becomes hidden', () => {
  const pauseVideo = jest.fn();
  const document = Object.assign(new EventTarget(), { hidden: true });
  const [, script] = /<script>(.+?)<\/script>/s.exec(renderWebViewProps().source.html);
  runInNewContext(`${script} onYouTubeIframeAPIReady();`, {
    document,
    YT: { Player: jest.fn(() => ({ pauseVideo })) },
  });

  document.dispatchEvent(new Event('visibilitychange'));

  expect(pauseVideo).toHaveBeenCalledTimes(1);
});

test.each([
  { url: 'https://app.estruendo.mobile/', isTopFrame: true },
  { url: 'https://www.youtube.com/embed/aaaaaaaaaaa', isTopFrame: true },
  { url: 'https://frames.example.com/', isTopFrame: false },
])('$url loads in the WebView', (request) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest(request)).toBe(true);
});

test('a link in the player opens outside the WebView', () => {
  const url = 'https://www.youtube.com/watch?v=aaaaaaaaaaa';

  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

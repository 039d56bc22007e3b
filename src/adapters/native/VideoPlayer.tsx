import { Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { VideoPlayerProps } from '../mediaTypes';

// YouTube refuses a player without a Referer (error 153), and asks apps to send their id as one.
const BASE_URL = 'https://org.nyas.admin/';

// The IFrame API reports a private or deleted video, which a plain iframe would not.
const buildPlayerPage = (videoId: string) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body { height: 100%; margin: 0; overflow: hidden; background: black; }</style>
<div id="player"></div>
<script>
  const reportFailure = () => window.ReactNativeWebView.postMessage('error');
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      videoId: "${encodeURIComponent(videoId)}",
      width: '100%',
      height: '100%',
      playerVars: { autoplay: 1, playsinline: 1, rel: 0 },
      events: { onError: reportFailure },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="reportFailure()"></script>`;

export function VideoPlayer({ videoId, onError }: VideoPlayerProps) {
  // The player's own links, such as the video's title, open outside the app.
  const handleOpenWindow: WebViewProps['onOpenWindow'] = ({ nativeEvent }) => {
    if (nativeEvent.targetUrl.startsWith('https://')) {
      Linking.openURL(nativeEvent.targetUrl).catch(onError);
    }
  };
  return (
    <WebView
      source={{ html: buildPlayerPage(videoId), baseUrl: BASE_URL }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onOpenWindow={handleOpenWindow}
      onMessage={onError}
      onError={onError}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: 'transparent' },
});

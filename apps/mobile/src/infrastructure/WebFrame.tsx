import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebFrameProps } from '../domain/web-frame';

/** Fills its parent with a web page. */
export function WebFrame({ source, title, onMessage, onFailure }: WebFrameProps): ReactElement {
  const home = 'uri' in source ? source.uri : 'about:blank';
  function mayLoad({ url }: { url: string }): boolean {
    // A web view may name the page with or without its fragment.
    if (url.split('#')[0] === home.split('#')[0]) return true;
    // Nothing is lost if the phone has no app for the link.
    if (/^(https?|tel|mailto):/.test(url)) Linking.openURL(url).catch(() => {});
    return false;
  }
  return (
    <WebView
      source={source}
      aria-label={title}
      style={styles.frame}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      setSupportMultipleWindows={false}
      javaScriptEnabled={'uri' in source}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      onError={() => onFailure?.()}
      onHttpError={() => onFailure?.()}
      onContentProcessDidTerminate={() => onFailure?.()}
      onRenderProcessGone={() => onFailure?.()}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: 'transparent' } });

export interface WebFrameProps {
  /** A page of the server's, whose scripts run; or markup, whose scripts never do and whose links open outside. */
  source: { uri: string } | { html: string };
  title: string;
  /** Gets the text that the page posts to `window.ReactNativeWebView ?? parent`. */
  onMessage?(text: string): void;
  /** A browser cannot tell that a framed page failed, so also wait for the page to say that it is ready. */
  onFailure?(): void;
}

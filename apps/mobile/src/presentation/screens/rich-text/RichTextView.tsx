import { escapeHtml } from '@smart-community/core/rich-text/escape';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSettings } from '../../../data/settings';
import { WebFrame } from '../../../infrastructure/WebFrame';
import { COLUMN_WIDTH, space, typeSize, type Palette } from '../../constants/theme';
import { useLayout, usePalette, useSay, type Wording } from '../../hooks/appearance';

function styleSheet(
  { isDark, card, page, line, edge, text, quiet, tones }: Palette,
  fontSize: number,
): string {
  return `
html { color-scheme: ${isDark ? 'dark' : 'light'}; background: ${card}; -webkit-text-size-adjust: 100% }
body { max-width: ${COLUMN_WIDTH - 2 * space.md}px; margin: auto; padding: ${space.md}px ${space.md}px ${space.xl}px;
  color: ${text}; font: ${fontSize}px/1.55 -apple-system, "Segoe UI", Roboto, sans-serif; overflow-wrap: break-word }
header { padding-bottom: 12px; border-bottom: 1px solid ${line} }
header h1 { margin: 0 0 4px; font-size: 1.35em }
header p { margin: 0; font-size: .8em; color: ${quiet} }
h1, h2, h3, h4, h5, h6 { margin: 1.2em 0 .4em; font-size: 1em; line-height: 1.3 }
h1, h2 { font-size: 1.15em }
p, ul, ol, table, blockquote, pre { margin: .75em 0 }
ul, ol { padding-left: 1.6em }
a[href] { color: ${tones.brand.ink} }
blockquote { padding: 1px 12px; border-left: 3px solid ${tones.brand.ink}; background: ${page} }
pre { white-space: pre-wrap }
hr { border: 0; border-top: 1px solid ${line} }
table { display: block; overflow-x: auto; border-collapse: collapse }
th, td { padding: 6px 10px; border: 1px solid ${edge}; text-align: left }
th { background: ${page} }`;
}

export interface RichTextViewProps {
  title: Wording;
  /** Under the title. */
  detail: Wording;
  /** HTML that the server has sanitised. */
  body: string;
}

/** Fills its parent with a document in the reader's theme and text size. It runs and fetches nothing. */
export function RichTextView({ title, detail, body }: RichTextViewProps): ReactElement {
  const palette = usePalette();
  const say = useSay();
  const language = useSettings(settings => settings.language);
  const appScale = useSettings(settings => settings.textScale);
  const { textScale } = useLayout();
  // Android's webview applies the system's text size by itself.
  const fontSize = typeSize.lead * (Platform.OS === 'android' ? appScale : textScale);
  const html = `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta http-equiv="x-dns-prefetch-control" content="off"><meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1"><base target="_blank">
<style>${styleSheet(palette, fontSize)}</style>
<header><h1>${escapeHtml(say(title))}</h1><p>${escapeHtml(say(detail))}</p></header><main>${body}</main></html>`;
  const source = useMemo(() => ({ html }), [html]);
  return (
    <View style={[styles.fill, { backgroundColor: palette.card }]}>
      <WebFrame title={say(title)} source={source} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

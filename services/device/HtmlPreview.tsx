import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../device-views';

/** Android's WebView cannot show a PDF, so the preview shows the HTML that is printed. */
export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // WebView hands a URL outside originWhitelist to the system, so every URL is refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:blank')}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      textZoom={100}
    />
  );
}

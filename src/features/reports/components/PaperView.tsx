import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

/** Shows a framed page of HTML, with its scripts off. */
export function PaperView({ html, label }: { html: string; label: string }): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      incognito
    />
  );
}

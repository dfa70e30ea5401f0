import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PaperViewProps } from './paper-view-props';

/** Shows a framed page of HTML, with its scripts off. */
export function PaperView({ html, label }: PaperViewProps): ReactNode {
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

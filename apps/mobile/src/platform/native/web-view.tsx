import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../platform';

export function NativeWebView({ url, accessibilityLabel, onLoadEnd, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      // The card form leaves no cookie or cache for the next user of the phone.
      incognito
      onLoadEnd={() => onLoadEnd?.()}
      onError={() => onError?.()}
    />
  );
}

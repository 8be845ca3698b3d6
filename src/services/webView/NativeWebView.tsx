import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

export function NativeWebView({ url, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The library hands a link outside this origin, such as WhatsApp's, to the system.
      originWhitelist={[new URL(url).origin]}
      style={styles.webView}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

// The default white would flash between pages in the dark theme.
const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

export function NativeWebView({ url, onLoad, onError }: WebViewProps) {
  return <WebView source={{ uri: url }} onLoad={onLoad} onError={onError} />;
}

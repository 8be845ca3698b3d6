import type { WebViewProps } from '@/services/webView/types';

export function BrowserWebView({ url, onLoad, onError }: WebViewProps) {
  return (
    <iframe
      title="Web view"
      src={url}
      onLoad={onLoad}
      onError={onError}
      style={{ flex: 1, border: 0 }}
    />
  );
}

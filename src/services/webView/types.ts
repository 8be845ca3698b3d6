import type { ComponentType } from 'react';

export interface WebViewProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

export type WebViewComponent = ComponentType<WebViewProps>;

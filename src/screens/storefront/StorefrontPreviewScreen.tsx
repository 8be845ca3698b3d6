import { AppError } from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { usePreviewUrl } from '@/hooks/storefront/usePreviewUrl';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

export function StorefrontPreviewScreen() {
  const { t } = useTranslation();
  const { url, error, reload } = usePreviewUrl();
  return (
    <Screen
      isWide
      layout="fill"
      title={t('storefront.preview.title')}
      headerRight={
        <IconButton icon="refresh" label={t('storefront.preview.reload')} onPress={reload} />
      }
    >
      {url ? <PreviewPage url={url} onRetry={reload} /> : null}
      {error && <ErrorState error={error} onRetry={reload} />}
      {!url && !error && <SkeletonRows />}
    </Screen>
  );
}

function PreviewPage({ url, onRetry }: { url: string; onRetry(): void }) {
  const { WebView } = useServices();
  const backgroundColor = usePalette().background;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (status === 'failed')
    return <ErrorState error={new AppError('server_unreachable')} onRetry={onRetry} />;
  return (
    <View style={styles.page}>
      <WebView url={url} onLoad={() => setStatus('loaded')} onError={() => setStatus('failed')} />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}>
          <SkeletonRows />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: -SPACING.lg },
  cover: { paddingHorizontal: SPACING.lg },
});

import { parseOrderUrl, type OrderLink } from '@marchante/domain';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../appContext';

/** The last order link that opened the app, until `clearLink` is called. Other links are ignored. */
export function usePendingOrderLink() {
  const { device } = useServices();
  const [link, setLink] = useState<OrderLink>();
  useEffect(
    () => device.watchLinks((url) => setLink((current) => parseOrderUrl(url) ?? current)),
    [device],
  );
  return { link, clearLink: useCallback(() => setLink(undefined), []) };
}

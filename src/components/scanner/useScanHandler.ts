import { useEffect, useEffectEvent } from 'react';

import { scannerInput, type ScanHandler } from './scannerInput';

/** While `isEnabled`, `onScan` gets every hardware scan, whichever field has the focus. */
export function useScanHandler(onScan: ScanHandler, isEnabled = true): void {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return scannerInput.addHandler((text) => handleScan(text));
  }, [isEnabled]);
}

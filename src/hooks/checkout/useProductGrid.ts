import type { ProductGrid } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { createGridIndex, createRankingStore } from '@/store/checkout/gridIndex';

import { useWorkspace } from '../appContext';
import { useIndex } from '../useIndex';

/** Undefined while the day's ranking loads. */
export function useProductGrid(): ProductGrid | undefined {
  const isFocused = useIsFocused();
  const { refreshRanking } = useWorkspace().getSingleton(createRankingStore).getState();
  useEffect(() => {
    if (isFocused) refreshRanking();
  }, [isFocused, refreshRanking]);
  return useIndex(createGridIndex, { isFollowing: isFocused });
}

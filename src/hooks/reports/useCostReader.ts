import type { DocumentReader } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';

import { createCostReaderIndex } from '@/store/reports/costReaderIndex';

import { useIndex } from '../useIndex';

/** The reader for a profit figure, which must be computed again when a missing cost is entered. */
export function useCostReader(): DocumentReader {
  return useIndex(createCostReaderIndex, { isFollowing: useIsFocused() });
}

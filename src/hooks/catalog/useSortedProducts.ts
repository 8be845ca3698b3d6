import { useIsFocused } from '@react-navigation/native';

import { createNameOrderIndex } from '@/store/catalog/nameOrderIndex';

import { useIndex } from '../useIndex';

/** Every product by name, archived ones included. All screens share one sort. */
export const useSortedProducts = () =>
  useIndex(createNameOrderIndex, { isFollowing: useIsFocused() });

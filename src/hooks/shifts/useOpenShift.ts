import { useIsFocused } from '@react-navigation/native';

import { createOpenShiftIndex } from '@/store/shifts/openShiftIndex';

import { useIndex } from '../useIndex';

/** The active member's open shift on this phone. */
export const useOpenShift = () => useIndex(createOpenShiftIndex);

/** Like `useOpenShift`, but a screen in the background is not rendered again by every sale. */
export const useFocusedOpenShift = () =>
  useIndex(createOpenShiftIndex, { isFollowing: useIsFocused() });

import { useLayoutEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

/** The screens are below every sheet and dialog. */
export const SCREEN_LEVEL = 0;

const useOpenLevels = create<number[]>(() => []);
let lastLevel = SCREEN_LEVEL;

/** Registers a sheet or dialog while `isOpen`, and returns its level. As with Portals, a later mount is higher. */
export function useModalLevel(isOpen = true): number {
  const [level] = useState(() => ++lastLevel);
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    useOpenLevels.setState((levels) => [...levels, level], true);
    return () => useOpenLevels.setState((levels) => levels.filter((open) => open !== level), true);
  }, [isOpen, level]);
  return level;
}

export function useTopLevel(): number {
  return useOpenLevels((levels) => Math.max(SCREEN_LEVEL, ...levels));
}

/**
 * Returns the props that hide a view from screen readers while a modal is open above `level`.
 * Android ignores `aria-modal`, and iOS applies it only to sibling views.
 */
export function useCoveredProps(level: number): ViewProps {
  const isCovered = useOpenLevels((levels) => levels.some((open) => open > level));
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

import { useLayoutEffect } from 'react';
import { create } from 'zustand';

import { useTopLevel } from './modalStack';

interface ReservedArea {
  level: number;
  /** From the bottom of the window. */
  height: number;
}

const useReservedAreas = create<ReservedArea[]>(() => []);
const useToastCount = create<number>(() => 0);

/** Whether a toast is on screen. Without one, no screen needs to measure or reserve an area. */
export const useHasToast = () => useToastCount((count) => count > 0);

/** Keeps the toast off the lowest `height` dp of the window while `level` is the top of the modal stack. */
export function useToastClearance(level: number, height: number): void {
  useLayoutEffect(() => {
    const area = { level, height };
    useReservedAreas.setState((areas) => [...areas, area], true);
    return () =>
      useReservedAreas.setState((areas) => areas.filter((other) => other !== area), true);
  }, [level, height]);
}

/** Registers the calling toast, and returns the distance in dp between it and the bottom of the window. */
export function useToastOffset(): number {
  useLayoutEffect(() => {
    useToastCount.setState((count) => count + 1);
    return () => useToastCount.setState((count) => count - 1);
  }, []);
  const topLevel = useTopLevel();
  return useReservedAreas((areas) =>
    Math.max(0, ...areas.filter(({ level }) => level === topLevel).map(({ height }) => height)),
  );
}

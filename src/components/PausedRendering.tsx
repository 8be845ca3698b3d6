import { memo, type ReactNode } from 'react';

interface PausedRenderingProps {
  isPaused: boolean;
  children: ReactNode;
}

/** Keeps the `children` that it had before `isPaused` became true. Their own state still renders. */
export const PausedRendering = memo(
  function PausedRendering({ children }: PausedRenderingProps) {
    return children;
  },
  (_previous, next) => next.isPaused,
);

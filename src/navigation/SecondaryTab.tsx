import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/**
 * A tab other than Checkout. It keeps its state among the other tabs, and unmounts while Checkout is selected, so
 * that a sale renders none of them.
 */
export function SecondaryTab({ children }: { children: ReactNode }) {
  const { name } = useRoute();
  const selectedName = useNavigationState(({ routes, index }) => routes[index]?.name);
  const [isMounted, setIsMounted] = useState(false);
  const shouldMount = selectedName === name || (isMounted && selectedName !== 'Checkout');
  if (shouldMount !== isMounted) setIsMounted(shouldMount);
  return shouldMount ? children : null;
}

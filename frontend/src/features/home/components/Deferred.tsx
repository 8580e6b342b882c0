import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  fallback: ReactNode;
  children: ReactNode;
}

/** Renders `fallback` first and mounts `children` in a later, low-priority render. */
export function Deferred({ fallback, children }: DeferredProps): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? fallback : children;
}

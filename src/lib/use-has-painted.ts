import { useEffect, useState } from 'react';

/** False for the first frame, so that a screen can appear before its slow parts render. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True just after mounting, while a tap may be the second of two on the button that was there before. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}

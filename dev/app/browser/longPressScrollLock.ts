import { LONG_PRESS_DURATION_MS } from '@/features/saving/useSpanGesture';

/** How far a finger may drift before react-native-gesture-handler gives up on a long press. */
const TOUCH_SLOP = 15;

/**
 * On a phone, a gesture that has activated takes the touch away from the scroll view. A browser
 * would still start to scroll, and cancel the gesture, unless `touchmove` is prevented.
 */
export function lockScrollingAfterLongPress(): void {
  let press: { x: number; y: number; startTime: number } | null = null;

  document.addEventListener('touchstart', ({ touches: [touch], target, timeStamp }) => {
    const isOnSentence = target instanceof Element && target.closest('[style*="pan-y"]') !== null;
    press =
      touch && isOnSentence ? { x: touch.clientX, y: touch.clientY, startTime: timeStamp } : null;
  });

  document.addEventListener(
    'touchmove',
    (event) => {
      const [touch] = event.touches;
      if (!press || !touch || !event.cancelable) return;
      if (event.timeStamp - press.startTime >= LONG_PRESS_DURATION_MS) event.preventDefault();
      else if (Math.hypot(touch.clientX - press.x, touch.clientY - press.y) > TOUCH_SLOP)
        press = null;
    },
    { passive: false },
  );
}

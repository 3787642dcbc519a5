import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

/** Counts down from mounting. It reads the clock, since timers pause while the learner is in the mail app. */
export function useCountdown(durationSeconds: number) {
  const { getNow } = useServices();
  const [startTime, setStartTime] = useState(getNow);
  const [now, setNow] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(getNow()), 1000);
    return () => clearInterval(timer);
  }, [getNow, isRunning]);

  function restartCountdown() {
    const time = getNow();
    setStartTime(time);
    setNow(time);
  }

  return { remainingSeconds, restartCountdown };
}

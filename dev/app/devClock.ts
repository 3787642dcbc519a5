import { fetchDevState } from '../controls/controlClient';

export interface DevClock {
  getNow: () => number;
  /** Reads the offset from the control server. With the server down, the last offset stays. */
  synchronizeOffset: () => Promise<void>;
}

export function createDevClock(controlUrl: string): DevClock {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    async synchronizeOffset() {
      const [result] = await Promise.allSettled([fetchDevState(controlUrl)]);
      if (result.status === 'fulfilled') offsetMs = result.value.clockOffsetMs;
    },
  };
}

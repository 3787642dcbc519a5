const CLIP_LEAD_MS = 150;
const CLIP_TAIL_MS = 200;

/** A part of a media file. `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Shifts a subtitle cue by `offsetMs`, and pads it so that no word is cut. */
export function createClip(cue: TimeRange, offsetMs: number): TimeRange {
  return {
    startMs: Math.max(0, cue.startMs + offsetMs - CLIP_LEAD_MS),
    endMs: cue.endMs + offsetMs + CLIP_TAIL_MS,
  };
}

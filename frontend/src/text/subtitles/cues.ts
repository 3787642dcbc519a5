interface CueTiming {
  startMs: number;
  /** Exclusive, and never before startMs. */
  endMs: number;
}

export interface SubtitleCue extends CueTiming {
  text: string;
  /** The other language's line of a bilingual file. */
  translation?: string;
}

/** A cue whose lines are not yet joined. */
export interface MultilineCue extends CueTiming {
  lines: string[];
}

export interface ParsedSubtitles {
  cues: SubtitleCue[];
  /** Cues whose timing is unreadable. Empty and duplicate cues are not counted. */
  skippedCueCount: number;
}

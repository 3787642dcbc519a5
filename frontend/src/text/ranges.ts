/** UTF-16 offsets into a sentence. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

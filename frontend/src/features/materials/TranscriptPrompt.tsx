// PLACEHOLDER: the owner replaces this file and keeps these signatures (adding is fine).
import type { Material } from '@/database/schema/materials';

/** The player's content for media without lines: add subtitles, paste a transcript, or transcribe. */
export function TranscriptPrompt(_props: { material: Material }) {
  return null;
}

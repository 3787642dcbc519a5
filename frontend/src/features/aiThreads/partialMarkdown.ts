const BOLD_MARKER = '**';
const TRAILING_MARKERS = /[\s*]+$/;

/** Closes a bold span that a partial reply has opened, so that its asterisks never show. */
export function closeOpenBold(markdown: string): string {
  const text = markdown.replace(TRAILING_MARKERS, '');
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  const markerCount = lastLine.split(BOLD_MARKER).length - 1;
  return markerCount % 2 === 1 ? text + BOLD_MARKER : text;
}

const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Returns a function that maps each streamed fragment to its part of the answer. A server without
 * a reasoning parser sends the model's reasoning first, between tags that fragments can split.
 */
export function createReasoningFilter(): (fragment: string) => string {
  let pendingText = '';
  let hasAnswerStarted = false;

  return (fragment) => {
    if (hasAnswerStarted) return fragment;
    pendingText = (pendingText + fragment).trimStart();
    if (pendingText.startsWith(OPENING_TAG)) {
      const closingIndex = pendingText.indexOf(CLOSING_TAG);
      if (closingIndex === -1) return '';
      pendingText = pendingText.slice(closingIndex + CLOSING_TAG.length).trimStart();
    }
    if (OPENING_TAG.startsWith(pendingText)) return '';
    hasAnswerStarted = true;
    return pendingText;
  };
}

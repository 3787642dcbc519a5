import { createSurface } from '@/text/ranges';

import { correctSpelling, createImagePage, getProposalSpan, type ImagePage } from './imagePage';

const SENTENCE = 'The stll is about to sell out.';

/** Proposes each surface, then corrects "stll" to "stall". */
function correctStall(otherSurfaces: string[]): ImagePage {
  const words = ['stll', ...otherSurfaces].map((surface) => {
    const start = SENTENCE.indexOf(surface);
    return { surface, meaning: 'meaning', sentenceIndex: 0, start, end: start + surface.length };
  });
  const page = createImagePage({ sentences: [SENTENCE], words });
  const [misreadProposal] = page.proposals;
  return correctSpelling(page, misreadProposal, 'stall');
}

function listSurfaces(page: ImagePage): string[] {
  return page.proposals
    .map((proposal) => getProposalSpan(page, proposal))
    .map((span) => createSurface(span.sentence, span.ranges));
}

describe('correctSpelling', () => {
  it('corrects the sentence', () => {
    expect(correctStall([]).sentences).toEqual(['The stall is about to sell out.']);
  });

  it('keeps earlier and later proposals on their words', () => {
    expect(listSurfaces(correctStall(['The', 'sell out']))).toEqual(['stall', 'The', 'sell out']);
  });

  it('corrects a proposal that contains the word', () => {
    expect(listSurfaces(correctStall(['The stll is']))).toEqual(['stall', 'The stall is']);
  });

  it('drops the meaning of the misread word', () => {
    expect(correctStall([]).proposals[0]?.meaning).toBeUndefined();
  });
});

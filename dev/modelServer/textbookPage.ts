import type { Language } from '@phrasefinch/contract/languages';

interface PageLine {
  text: string;
  surfaces: string[];
}

function createLine(text: string, ...surfaces: string[]): PageLine {
  return { text, surfaces };
}

/**
 * A model-written page. Lines and surfaces with the same index translate each other, which gives
 * meanings for every pair of languages.
 */
export const TEXTBOOK_PAGE: Record<Language, PageLine[]> = {
  en: [
    createLine('Unit 4 · At the market'),
    createLine('These peaches are ripe, but a bit pricey.', 'ripe', 'pricey'),
    createLine('Could you knock a pound off?', 'knock a pound off'),
    createLine('The stall is about to sell out.', 'stall', 'sell out'),
  ],
  'zh-Hant': [
    createLine('第四課 · 在市場'),
    createLine('這些桃子熟透了，可是有點貴。', '熟透', '有點貴'),
    createLine('可以算便宜一點嗎？', '算便宜一點'),
    createLine('這個攤位的東西快賣完了。', '攤位', '賣完'),
  ],
  'zh-Hans': [
    createLine('第四课 · 在市场'),
    createLine('这些桃子熟透了，可是有点贵。', '熟透', '有点贵'),
    createLine('可以便宜一点吗？', '便宜一点'),
    createLine('这个摊位的东西快卖完了。', '摊位', '卖完'),
  ],
  ja: [
    createLine('第4課 · 市場で'),
    createLine('この桃は食べごろですが、少し割高です。', '食べごろ', '割高'),
    createLine('少し値引きしてもらえませんか。', '値引き'),
    createLine('あの屋台はもうすぐ売り切れです。', '屋台', '売り切れ'),
  ],
  ko: [
    createLine('4과 · 시장에서'),
    createLine('잘 익은 복숭아인데 조금 비싸요.', '잘 익은', '비싸요'),
    createLine('조금만 깎아 주세요.', '깎아 주세요'),
    createLine('저 노점은 곧 품절이에요.', '노점', '품절'),
  ],
  es: [
    createLine('Unidad 4 · En el mercado'),
    createLine('Estos melocotones están maduros, pero son algo caros.', 'maduros', 'caros'),
    createLine('¿Me puede hacer una rebaja?', 'hacer una rebaja'),
    createLine('En el puesto, la fruta está a punto de agotarse.', 'puesto', 'agotarse'),
  ],
  fr: [
    createLine('Unité 4 · Au marché'),
    createLine('Ces pêches sont mûres, mais un peu chères.', 'mûres', 'chères'),
    createLine('Pourriez-vous me faire un prix ?', 'faire un prix'),
    createLine('Cet étal va bientôt tout vendre.', 'étal', 'tout vendre'),
  ],
  de: [
    createLine('Lektion 4 · Auf dem Markt'),
    createLine('Diese Pfirsiche sind reif, aber etwas teuer.', 'reif', 'teuer'),
    createLine('Könnten Sie mit dem Preis heruntergehen?', 'mit dem Preis heruntergehen'),
    createLine('Der Stand ist fast ausverkauft.', 'Stand', 'ausverkauft'),
  ],
};

/** Returns the page's lines in `targetLang`, with translations and meanings in `baseLang`. */
export function translatePage(baseLang: Language, targetLang: Language) {
  return TEXTBOOK_PAGE[targetLang].map(({ text, surfaces }, lineIndex) => {
    const baseLine = TEXTBOOK_PAGE[baseLang][lineIndex];
    return {
      text,
      translation: baseLine?.text ?? '',
      words: surfaces.map((surface, index) => ({
        surface,
        meaning: baseLine?.surfaces[index] ?? '',
      })),
    };
  });
}

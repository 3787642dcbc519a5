import type { Language } from '@phrasefinch/contract/languages';
import cjkFriendlyEmphasis from 'markdown-it-cjk-friendly';
import { memo, useMemo } from 'react';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
  renderRules,
} from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { radius, spacing } from '@/theme/metrics';
import { FONT_FAMILY, FONT_WEIGHTS, textVariants } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { closeOpenBold } from './partialMarkdown';

const CURSOR = '▍';

const parser = new MarkdownIt({ html: false, linkify: false })
  // Model output is untrusted. Without these rules it cannot load an image or open a link.
  .disable(['image', 'link', 'autolink', 'reference'])
  // CommonMark ends no emphasis between CJK punctuation and a letter, as in **「將就」**表示.
  .use(cjkFriendlyEmphasis);

/** The library's keys change on every parse, which would remount a streaming reply each frame. */
function addStableKey(renderNode: RenderFunction): RenderFunction {
  return (node, ...parameters) =>
    renderNode({ ...node, key: `${node.type}${node.index}` }, ...parameters);
}

function createRules(language: Language): RenderRules {
  function renderText({ key, content }: ASTNode) {
    if (!content.endsWith(CURSOR)) return content;
    return [
      content.slice(0, -CURSOR.length),
      <AppText key={key} variant="bodyLarge" color="accent" aria-hidden>
        {CURSOR}
      </AppText>,
    ];
  }

  const rules: RenderRules = {
    ...renderRules,
    text: renderText,
    textgroup: ({ key }, children, parents) => (
      <AppText
        key={key}
        variant="bodyLarge"
        language={language}
        weight={parents.some(({ type }) => /^(heading|th$)/.test(type)) ? 'bold' : undefined}
      >
        {children}
      </AppText>
    ),
  };
  return Object.fromEntries(
    Object.entries(rules).map(([type, rule]) => [type, rule && addStableKey(rule)]),
  );
}

interface AiMarkdownProps {
  text: string;
  language: Language;
  state: 'streaming' | 'partial' | 'whole';
}

export const AiMarkdown = memo(function AiMarkdown({ text, language, state }: AiMarkdownProps) {
  const styles = useStyles();
  const rules = useMemo(() => createRules(language), [language]);
  const markdown = state === 'whole' ? text : closeOpenBold(text);
  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {state === 'streaming' ? `${markdown} ${CURSOR}` : markdown}
    </Markdown>
  );
});

// The names are the library's node types.
const useStyles = createThemedStyles((colors) => {
  const list = { gap: spacing.xs };
  const listMarker = { marginRight: spacing.sm, color: colors.textSecondary };
  const listContent = { flexShrink: 1, gap: spacing.xs };
  const codeBlock = { padding: spacing.sm, borderRadius: radius.sm, backgroundColor: colors.track };
  return {
    body: {
      ...textVariants.bodyLarge,
      fontFamily: FONT_FAMILY,
      color: colors.textPrimary,
      gap: spacing.sm,
    },
    paragraph: {},
    strong: { fontWeight: FONT_WEIGHTS.bold },
    blockquote: {
      gap: spacing.xs,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.accent,
    },
    bullet_list: list,
    bullet_list_icon: listMarker,
    bullet_list_content: listContent,
    ordered_list: list,
    ordered_list_icon: listMarker,
    ordered_list_content: listContent,
    code_inline: { backgroundColor: colors.track },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { height: 1, backgroundColor: colors.separator },
    table: {},
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.separator },
  };
});

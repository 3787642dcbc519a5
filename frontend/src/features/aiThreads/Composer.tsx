import { MAX_AI_MESSAGE_LENGTH } from '@phrasefinch/contract/ai';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { TextField } from '@/components/TextField';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/useDoubleTapGuard';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import { updateThreadState, useThreadState } from './threadStore';
import type { ThreadController } from './useThread';

export function Composer({ thread, label }: { thread: ThreadController; label: string }) {
  const { t } = useTranslation();
  const { threadKey, activeReply, sendDraft } = thread;
  const draft = useThreadState(threadKey, 'draft');
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const sentAtRef = useRef(-Infinity);

  function handleSend() {
    sentAtRef.current = performance.now();
    sendDraft();
  }

  function handleStop() {
    // Stop replaces Send under the finger, so it ignores the second tap of a double tap.
    if (performance.now() - sentAtRef.current > DOUBLE_TAP_TIMEOUT_MS) activeReply?.stop();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          multiline
          maxLength={MAX_AI_MESSAGE_LENGTH}
          value={draft}
          onChangeText={(text) => updateThreadState(threadKey, { draft: text })}
          inputStyle={[styles.input, draft === '' && { maxHeight: MIN_TOUCH_SIZE * fontScale }]}
        />
      </View>
      <BlockButton
        label={activeReply ? t('ai.stop') : t('ai.send')}
        icon={activeReply ? 'stop' : 'arrow-up'}
        isIconOnly
        isCompact
        isDisabled={!activeReply && draft.trim() === ''}
        onPress={activeReply ? handleStop : handleSend}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 124 },
  button: { marginBottom: 2 },
});

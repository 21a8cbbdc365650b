import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { MAX_FONT_SCALE, Text } from '../../../components/Text';
import { normalizeText } from '../../../domain/text';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import {
  changeReplyDraft,
  queueCommand,
  selectReplyDraft,
  useAppDispatch,
  useAppSelector,
  useNow,
} from '../../../store';
import { palette, radii, shadows, sizes, spacing, typography } from '../../../theme';
import { countExcessCharacters, getReplyWindow } from '../replyRules';
import type { ThreadMessage } from '../thread';
import { ChatActions } from './ChatActions';
import { PhotoReplyButton } from './PhotoReplyButton';
import { ReplyWindowNotice } from './ReplyWindowNotice';

/** Includes the input's vertical padding and border. */
function getInputHeight(lineCount: number): number {
  return lineCount * typography.body.lineHeight + 2 * (spacing.md + 1);
}

interface ComposerProps {
  conversation: Conversation;
  messages: ThreadMessage[];
}

export function Composer({ conversation, messages }: ComposerProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const maxLineCount = useIsKeyboardVisible() ? 5 : 7;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { id: conversationId } = conversation;
  const draft = useAppSelector(state => selectReplyDraft(state, conversationId));
  const replyWindow = getReplyWindow(conversation, useNow());

  const canReply = replyWindow.status !== 'closed';
  const text = normalizeText(draft);
  const excessCount = countExcessCharacters(text, conversation.textLimit);
  const channel = t(`common:channel.${conversation.channel}`);
  const inputLabel = t('composer.placeholder', { channel });

  const setDraft = (value: string) => dispatch(changeReplyDraft(conversationId, value));

  const insertText = (value: string) => {
    setDraft(text ? `${text}\n${value}` : value);
    inputRef.current?.focus();
  };

  const sendDraft = () => {
    dispatch(queueCommand({ type: 'createReply', conversationId, text }));
    setDraft('');
  };

  return (
    <Column style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ReplyWindowNotice replyWindow={replyWindow} />
      <ChatActions
        conversation={conversation}
        messages={messages}
        canReply={canReply}
        onInsertText={insertText}
      />
      <Row align="flex-end" style={styles.inset}>
        <PhotoReplyButton conversationId={conversationId} disabled={!canReply} />
        <TextInput
          ref={inputRef}
          multiline
          aria-label={inputLabel}
          placeholder={canReply ? inputLabel : t('composer.waiting')}
          placeholderTextColor={palette.secondaryText}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          readOnly={!canReply}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { maxHeight: getInputHeight(maxLineCount) },
            isFocused && styles.focused,
            excessCount > 0 && styles.invalid,
            !canReply && styles.readOnly,
          ]}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('composer.send')}
          disabled={!canReply || text === '' || excessCount > 0}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
      {excessCount > 0 && (
        <Text role="alert" variant="footnote" color="danger" style={[styles.inset, styles.error]}>
          {t('composer.tooLong', { channel, count: excessCount })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: palette.card, ...shadows.dock },
  inset: { paddingHorizontal: spacing.lg },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.md,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  readOnly: { backgroundColor: palette.muted },
  sendButton: { width: sizes.control, height: sizes.control },
  error: { paddingTop: spacing.sm },
});

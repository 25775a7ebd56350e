import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { TextBox } from '../../../components/fields/TextBox.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useComposer } from '../hooks/useComposer.js';
import { ContactCardOffer } from './ContactCardOffer.jsx';
import { DraftReply } from './DraftReply.jsx';
import { MAX_MESSAGE_LENGTH } from '@wiama/common/limits.js';
import { cleanText, countCodePoints } from '@wiama/common/text.js';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 100;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  return (
    <AppText
      variant="captionBold"
      color={isTooLong ? 'destructive' : 'textSecondary'}
      style={styles.counter}
    >
      {t(isTooLong ? 'chat.composer.tooLong' : 'common.countOfTotal', {
        current: length,
        total: MAX_MESSAGE_LENGTH,
      })}
    </AppText>
  );
}

/** It holds its own text, so that a keystroke renders nothing else. `ref` has `fillText`. */
export function Composer({ ref, chat, onSend }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { text, canSend, changeText, sendText } = useComposer(chat);
  const inputRef = useRef(null);
  const length = countCodePoints(cleanText(text));
  const { draftReplyId } = chat;
  const previousReplyIdRef = useRef(draftReplyId);

  // Starting a reply opens the keyboard. Reopening a chat with a drafted one does not.
  useEffect(() => {
    if (draftReplyId && draftReplyId !== previousReplyIdRef.current) {
      inputRef.current.focus();
    }
    previousReplyIdRef.current = draftReplyId;
  }, [draftReplyId]);

  useImperativeHandle(ref, () => ({
    // The existing draft is kept as a prefix.
    fillText(addedText) {
      if (!text.includes(addedText)) {
        changeText(`${text.trimEnd()} ${addedText}`.trimStart());
      }
      inputRef.current.focus();
    },
  }));

  function handleSend() {
    sendText();
    onSend();
  }

  return (
    <View style={styles.composer}>
      <ContactCardOffer chat={chat} text={text} onChangeText={changeText} />
      {draftReplyId && <DraftReply chat={chat} />}
      {length >= MIN_COUNTED_LENGTH && <LengthCounter length={length} />}
      <View style={styles.row}>
        <TextBox
          ref={inputRef}
          multiline
          autoComplete="off"
          label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          value={text}
          isInvalid={length > MAX_MESSAGE_LENGTH}
          onChangeText={changeText}
          style={styles.input}
        />
        <Touchable
          label={t('chat.composer.send')}
          isDisabled={!canSend}
          onPress={handleSend}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <Icon name="send" size={20} color={canSend ? 'onFill' : 'accentDisabled'} />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = colors => ({
  composer: { gap: SPACING.xs, paddingHorizontal: SPACING.m, paddingVertical: SPACING.s },
  counter: { marginStart: SPACING.m },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.s },
  input: {
    flex: 1,
    minHeight: SIZES.headerButton,
    maxHeight: 136,
    borderRadius: RADII.card,
    lineHeight: TEXT_STYLES.body.lineHeight,
  },
  sendButton: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  disabledSendButton: { opacity: 1, backgroundColor: colors.accentTint },
});

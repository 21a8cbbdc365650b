import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Conversation, SavedReply } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/dialog/Dialog';
import type { IconName } from '../../../components/Icon';
import { useSheetResult } from '../../../hooks/useSheetResult';
import { selectSavedReplies, useAppSelector, useShop } from '../../../store';
import { useFillSavedReply } from '../hooks/useFillSavedReply';
import { SavedReplyEditor } from './SavedReplyEditor';
import { SavedReplyRow } from './SavedReplyRow';

const BUILT_IN_REPLIES = [
  { name: 'freeDates', icon: 'calendar-outline' },
  { name: 'bankInfo', icon: 'card-outline' },
] as const satisfies { name: string; icon: IconName }[];

interface SavedRepliesSheetProps {
  isVisible: boolean;
  conversation: Conversation;
  onInsert(text: string): void;
  onClose(): void;
}

export function SavedRepliesSheet({
  isVisible,
  conversation,
  onInsert,
  onClose,
}: SavedRepliesSheetProps) {
  const { t } = useTranslation('inbox');
  const { language } = useShop();
  const savedReplies = useAppSelector(selectSavedReplies);
  const fillSavedReply = useFillSavedReply(conversation);
  const { closeWithResult, onHidden } = useSheetResult(onClose, onInsert);
  const [editedReply, setEditedReply] = useState<SavedReply | 'new'>();
  const [loadingBody, setLoadingBody] = useState<string>();
  const [error, setError] = useState<string>();

  const insertReply = async (body: string) => {
    setLoadingBody(body);
    const result = await fillSavedReply(body);
    setLoadingBody(undefined);
    if ('error' in result) {
      setError(result.error);
    } else {
      closeWithResult(result.text);
    }
  };

  const getRowProps = (body: string) => ({
    body,
    isLoading: body === loadingBody,
    onInsert: insertReply,
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('savedReplies.title')}
      onClose={onClose}
      onHidden={() => {
        setError(undefined);
        onHidden();
      }}
      footer={
        <Button
          fill
          variant="dashed"
          icon="add"
          label={t('savedReplies.add')}
          onPress={() => setEditedReply('new')}
        />
      }
    >
      {error && <Banner isInset tone="danger" message={error} />}
      <View>
        {BUILT_IN_REPLIES.map(({ name, icon }) => (
          <SavedReplyRow
            key={name}
            icon={icon}
            title={t(`savedReplies.${name}`)}
            {...getRowProps(t(`customerText.${name}`, { lng: language }))}
          />
        ))}
        {savedReplies.map(reply => (
          <SavedReplyRow
            key={reply.id}
            icon="flash-outline"
            title={reply.title}
            onEdit={() => setEditedReply(reply)}
            {...getRowProps(reply.body)}
          />
        ))}
      </View>
      <SavedReplyEditor
        isVisible={editedReply !== undefined}
        reply={editedReply === 'new' ? undefined : editedReply}
        onClose={() => setEditedReply(undefined)}
      />
    </Sheet>
  );
}

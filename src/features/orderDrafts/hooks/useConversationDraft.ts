import { useEffect, useEffectEvent, useState } from 'react';

import {
  useExtractOrderDraftMutation,
  type Message,
  type Order,
  type OrderDraft,
} from '../../../api/generated';
import { getSeoulDate } from '../../../domain/seoulTime';
import { selectIsOnline, useAppSelector, useNow } from '../../../store';
import { joinTexts, listDraftMessages } from '../draftMessages';
import { hasDetails } from '../draftPrefill';

export interface ConversationDraft {
  draft: OrderDraft;
  sourceText: string;
}

/** Extracts a draft whenever the customer's recent texts change. A failure shows no draft. */
export function useConversationDraft(
  messages: Message[],
  orders: Order[],
): ConversationDraft | undefined {
  const nowMs = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  const [extractDraft] = useExtractOrderDraftMutation();
  const [result, setResult] = useState<ConversationDraft>();
  const draftMessages = listDraftMessages(messages, orders, nowMs);
  const sourceText = joinTexts(draftMessages);

  const requestDraft = useEffectEvent(async () => {
    const texts = draftMessages.map(({ text, sentAt }) => ({ text, receivedAt: sentAt }));
    const draftRequest = { ...texts[texts.length - 1], earlierMessages: texts.slice(0, -1) };
    return (await extractDraft({ draftRequest })).data;
  });

  useEffect(() => {
    let isCurrent = true;
    if (isOnline && sourceText) {
      requestDraft().then(draft => isCurrent && draft && setResult({ draft, sourceText }));
    }
    return () => {
      isCurrent = false;
    };
  }, [isOnline, sourceText]);

  if (result?.sourceText !== sourceText || !hasDetails(result.draft)) {
    return undefined;
  }
  const { pickupDate } = result.draft;
  return pickupDate && pickupDate < getSeoulDate(nowMs) ? undefined : result;
}

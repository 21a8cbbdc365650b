import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FormBlock, MenuItem, Question } from '../../../api/generated';
import { FieldMessage } from '../../../components/form/FieldFrame';
import { Input } from '../../../components/form/Input';
import { QuestionInput } from '../../../components/questions/QuestionInput';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { listQuestions, type AnswerValue } from '../../../domain/questions';
import { useLanguage } from '../../../i18n';
import { selectMenuItems, useAppSelector } from '../../../store';
import { palette, radii, spacing } from '../../../theme';
import { PreviewPickup } from './PreviewPickup';

const MIN_SHOWN_ITEM_COUNT = 2;

export function PreviewBlock({ block, blocks }: { block: FormBlock; blocks: FormBlock[] }) {
  const { t } = useTranslation('orderForm');

  switch (block.type) {
    case 'menu':
      return <PreviewMenu blocks={blocks} />;
    case 'pickup':
      return <PreviewPickup />;
    case 'name':
      return <Input label={t('blocks.name')} autoComplete="off" />;
    case 'phone':
      return <Input label={t('blocks.phone')} inputMode="tel" placeholder="010-1234-5678" />;
    case 'question':
      // The key clears a trial answer when the question's type changes.
      return (
        block.question && <PreviewQuestion key={block.question.type} question={block.question} />
      );
  }
}

function PreviewQuestion({ question }: { question: Question }) {
  const [value, setValue] = useState<AnswerValue>();
  return <QuestionInput isRequiredShown question={question} value={value} onChange={setValue} />;
}

/** Shows the first items, and each further item that has questions of its own. */
function PreviewMenu({ blocks }: { blocks: FormBlock[] }) {
  const { t } = useTranslation('orderForm');
  const activeItems = useAppSelector(selectMenuItems).filter(item => item.active);
  const shownItems = activeItems.filter(
    (item, index) => index < MIN_SHOWN_ITEM_COUNT || listQuestions(blocks, item.id).length > 0,
  );
  const hiddenItemCount = activeItems.length - shownItems.length;
  const hint = hiddenItemCount > 0 ? t('preview.moreItems', { count: hiddenItemCount }) : undefined;

  return (
    <Column gap="md">
      <Text variant="row">{t('preview.menuTitle')}</Text>
      {shownItems.map(item => (
        <PreviewItem key={item.id} item={item} questions={listQuestions(blocks, item.id)} />
      ))}
      <FieldMessage hint={activeItems.length > 0 ? hint : t('preview.emptyMenu')} />
    </Column>
  );
}

function PreviewItem({ item, questions }: { item: MenuItem; questions: Question[] }) {
  const { t } = useTranslation('orderForm');
  const language = useLanguage();

  return (
    <Column gap="sm">
      <Row gap="md">
        <RemoteImage path={item.thumbnailUrl} size={72} />
        <Column fill>
          <Text variant="bodyStrong">{item.name}</Text>
          {item.description ? (
            <Text variant="footnote" color="secondaryText" numberOfLines={2}>
              {item.description}
            </Text>
          ) : null}
          <Text variant="smallStrong">{formatWon(item.basePrice, language)}</Text>
        </Column>
      </Row>
      {questions.length > 0 && (
        <Column gap="md" style={styles.itemQuestions}>
          <Text variant="captionStrong" color="accentText">
            {t('preview.itemQuestions', { name: item.name })}
          </Text>
          {questions.map(question => (
            <PreviewQuestion key={question.id + question.type} question={question} />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  itemQuestions: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palette.page },
});

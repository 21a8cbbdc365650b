import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FormBlock, Question } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { selectMenuItems, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';
import { getBlockKey, isItemBlock, putQuestion, removeQuestion } from '../blocks';
import type { FormDraft } from '../hooks/useFormDraft';
import {
  createQuestionValues,
  LIMITS,
  toQuestionValues,
  type QuestionValues,
} from '../questionForm';
import { BlockRow, useBlockLabel } from './BlockRow';
import { QuestionDialog } from './QuestionDialog';

/** The order's blocks and the items' questions, as two lists that are each reorderable. */
export function BlockEditor({ draft: { blocks, saveBlocks } }: { draft: FormDraft }) {
  const { t } = useTranslation('orderForm');
  const getBlockLabel = useBlockLabel();
  const menuItemIds = useAppSelector(selectMenuItems).map(item => item.id);
  const [editor, setEditor] = useState<{ values: QuestionValues; isNew: boolean }>();
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const isFull = blocks.filter(block => block.question).length >= LIMITS.questionCount;

  const openEditor = (values: QuestionValues, isNew: boolean) => {
    setEditor({ values, isNew });
    setIsEditorVisible(true);
  };
  const editQuestion = (question: Question) =>
    openEditor(toQuestionValues(question, menuItemIds), false);

  const moveBlock = (block: FormBlock, targetBlock: FormBlock) =>
    saveBlocks(moveItem(blocks, blocks.indexOf(block), blocks.indexOf(targetBlock))).catch(
      showErrorToast,
    );

  const renderSection = (isPerItem: boolean) => {
    const sectionBlocks = blocks.filter(block => isItemBlock(block) === isPerItem);
    return (
      <Column gap="md" style={styles.section}>
        <Column>
          <Text role="heading" variant="row">
            {t(isPerItem ? 'blocks.itemTitle' : 'blocks.orderTitle')}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {t(isPerItem ? 'blocks.itemHint' : 'blocks.orderHint')}
          </Text>
        </Column>
        {sectionBlocks.length > 0 && (
          <ReorderableList
            items={sectionBlocks}
            gap={spacing.sm}
            getKey={getBlockKey}
            getLabel={getBlockLabel}
            onMove={(from, to) => moveBlock(sectionBlocks[from], sectionBlocks[to])}
            renderItem={(block, _index, handle) => (
              <BlockRow block={block} handle={handle} onEditQuestion={editQuestion} />
            )}
          />
        )}
        <Button
          variant="dashed"
          icon="add"
          label={
            isFull
              ? t('blocks.limitReached', { limit: LIMITS.questionCount })
              : t(isPerItem ? 'blocks.addItemQuestion' : 'blocks.addQuestion')
          }
          disabled={isFull}
          onPress={() => openEditor(createQuestionValues(isPerItem), true)}
        />
      </Column>
    );
  };

  return (
    <>
      {renderSection(false)}
      {(menuItemIds.length > 0 || blocks.some(isItemBlock)) && renderSection(true)}
      {editor && (
        <QuestionDialog
          isVisible={isEditorVisible}
          initialValues={editor.values}
          onSave={question => saveBlocks(putQuestion(blocks, question))}
          onDelete={
            editor.isNew ? undefined : () => saveBlocks(removeQuestion(blocks, editor.values.id))
          }
          onClose={() => setIsEditorVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});

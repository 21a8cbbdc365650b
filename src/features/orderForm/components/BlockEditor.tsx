import { useTranslation } from 'react-i18next';

import type { FormBlock } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { showErrorToast } from '../../../components/Toast';
import { selectMenuItems, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';
import { getBlockKey, isItemBlock } from '../blocks';
import { useBlockLabel } from '../hooks/useBlockLabel';
import type { FormDraft } from '../hooks/useFormDraft';
import type { QuestionEditor } from '../hooks/useQuestionEditor';
import { LIMITS } from '../questionForm';
import { BlockRow } from './BlockRow';

interface BlockEditorProps {
  draft: FormDraft;
  editor: QuestionEditor;
}

/** The order's blocks and the items' questions, as two lists that are each reorderable. */
export function BlockEditor({ draft: { blocks, saveBlocks }, editor }: BlockEditorProps) {
  const { t } = useTranslation('orderForm');
  const getBlockLabel = useBlockLabel();
  const hasMenuItems = useAppSelector(selectMenuItems).length > 0;
  const isFull = !editor.canAddQuestion;

  const moveBlock = (block: FormBlock, targetBlock: FormBlock) =>
    saveBlocks(moveItem(blocks, blocks.indexOf(block), blocks.indexOf(targetBlock))).catch(
      showErrorToast,
    );

  const renderSection = (isPerItem: boolean) => {
    const sectionBlocks = blocks.filter(block => isItemBlock(block) === isPerItem);
    return (
      <Column gap="md">
        <SectionHeading
          title={t(isPerItem ? 'blocks.itemTitle' : 'blocks.orderTitle')}
          description={t(isPerItem ? 'blocks.itemHint' : 'blocks.orderHint')}
        />
        {sectionBlocks.length > 0 && (
          <ReorderableList
            items={sectionBlocks}
            gap={spacing.sm}
            getKey={getBlockKey}
            getLabel={getBlockLabel}
            onMove={(from, to) => moveBlock(sectionBlocks[from], sectionBlocks[to])}
            renderItem={(block, _index, handle) => (
              <BlockRow block={block} handle={handle} onEditQuestion={editor.editQuestion} />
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
          onPress={() => editor.addQuestion(isPerItem)}
        />
      </Column>
    );
  };

  return (
    <>
      {renderSection(false)}
      {(hasMenuItems || blocks.some(isItemBlock)) && renderSection(true)}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormBlock, Question } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { SettingsRow } from '../../../components/SettingsRow';
import { selectMenuItems, useAppSelector } from '../../../store';
import { useBlockLabel } from '../hooks/useBlockLabel';
import { BLOCK_ICONS } from '../questionForm';

interface BlockRowProps {
  block: FormBlock;
  handle: ReactNode;
  onEditQuestion(question: Question): void;
}

export function BlockRow({ block, handle, onEditQuestion }: BlockRowProps) {
  const { t } = useTranslation('orderForm');
  const title = useBlockLabel()(block);
  const menuItems = useAppSelector(selectMenuItems);
  const { type, question } = block;

  if (type !== 'question') {
    return (
      <SettingsRow
        icon={BLOCK_ICONS[type]}
        tone="neutral"
        title={title}
        subtitle={t('blocks.standard')}
        control={handle}
      />
    );
  }
  if (!question) {
    return null;
  }

  const itemNames = menuItems
    .filter(item => question.menuItemIds.includes(item.id))
    .map(item => item.name);
  const details =
    question.menuItemIds.length > 0
      ? itemNames.join(', ') || t('blocks.deletedItems')
      : question.choices.join(', ');
  const summary = [question.required && t('editor.required'), t(`types.${question.type}`), details];

  return (
    <SettingsRow
      icon={BLOCK_ICONS[question.type]}
      title={title}
      subtitle={summary.filter(Boolean).join(' · ')}
      status={<Icon name="create-outline" size={20} color="accentText" />}
      control={handle}
      onPress={() => onEditQuestion(question)}
    />
  );
}

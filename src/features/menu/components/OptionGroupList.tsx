import { getIn, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useFormField } from '../../../components/form/useFormField';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { SectionHeading } from '../../../components/SectionHeading';
import { toggleValue } from '../../../domain/selection';
import { createGroupValues, MAX_GROUP_COUNT, type GroupValues } from '../menuItemForm';
import { OptionGroupCard } from './OptionGroupCard';

export function OptionGroupList() {
  const { t } = useTranslation('menu');
  const { errors, submitCount } = useFormikContext();
  const { value: groups, onChange } = useFormField<GroupValues[]>('optionGroups');
  const [expandedKeys, setExpandedKeys] = useState(() =>
    groups.slice(0, 1).map(group => group.key),
  );

  // A failed save opens the groups that have errors, and they stay open while they are corrected.
  const collapsedInvalidKeys = groups
    .filter(
      (group, index) =>
        submitCount > 0 &&
        getIn(errors, `optionGroups.${index}`) &&
        !expandedKeys.includes(group.key),
    )
    .map(group => group.key);
  if (collapsedInvalidKeys.length > 0) {
    setExpandedKeys([...expandedKeys, ...collapsedInvalidKeys]);
  }

  const toggleGroup = (key: string) => setExpandedKeys(keys => toggleValue(keys, key));

  const addGroup = () => {
    const group = createGroupValues();
    toggleGroup(group.key);
    onChange([...groups, group]);
  };

  return (
    <>
      <SectionHeading title={t('group.sectionTitle')} description={t('group.sectionDescription')} />
      {groups.length > 0 && (
        <ReorderableList
          items={groups}
          getKey={group => group.key}
          getLabel={group => group.name || t('group.untitled')}
          onMove={(fromIndex, toIndex) => onChange(moveItem(groups, fromIndex, toIndex))}
          renderItem={(group, index, handle) => (
            <OptionGroupCard
              path={`optionGroups.${index}`}
              handle={handle}
              isExpanded={expandedKeys.includes(group.key)}
              onToggle={() => toggleGroup(group.key)}
              onRemove={() => onChange(groups.filter(other => other !== group))}
            />
          )}
        />
      )}
      {groups.length < MAX_GROUP_COUNT && (
        <Button variant="dashed" icon="add" label={t('group.add')} onPress={addGroup} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PillGroup } from '../../../components/Pill';
import { Column, Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Switch } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { getMaxPicks, MAX_NAME_LENGTH, type GroupValues } from '../menuItemForm';
import { ChoiceList } from './ChoiceList';

interface OptionGroupCardProps {
  /** The group's path in the form's values. */
  path: string;
  handle: ReactNode;
  isExpanded: boolean;
  onToggle(): void;
  onRemove(): void;
}

export function OptionGroupCard({
  path,
  handle,
  isExpanded,
  onToggle,
  onRemove,
}: OptionGroupCardProps) {
  const { t } = useTranslation('menu');
  const { value: group, onChange } = useFormField<GroupValues>(path);
  const title = group.name || t('group.untitled');
  const maxPicks = getMaxPicks(group);

  if (!isExpanded) {
    const summary = [
      t(group.required ? 'group.required' : 'group.optional'),
      maxPicks === 1 ? t('group.pickOne') : t('group.pickLimit', { maxPicks }),
      group.choices.map(choice => choice.name).join(', '),
    ];
    return (
      <Card style={styles.collapsedCard}>
        {handle}
        <Touchable aria-expanded={false} onPress={onToggle} style={styles.summary}>
          <Column fill>
            <Text variant="row" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="small" color="secondaryText" numberOfLines={2}>
              {summary.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-down" size={20} />
        </Touchable>
      </Card>
    );
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="xs" align="flex-start">
        {handle}
        <TextField
          isLabelHidden
          name={`${path}.name`}
          label={t('group.name')}
          placeholder={t('group.namePlaceholder')}
          characterLimit={MAX_NAME_LENGTH}
          style={styles.name}
        />
        <IconButton
          icon="trash-outline"
          label={t('group.remove', { name: title })}
          color="secondaryText"
          onPress={onRemove}
          style={styles.headerButton}
        />
        <IconButton
          icon="chevron-up"
          label={t('group.collapse', { name: title })}
          onPress={onToggle}
          style={styles.headerButton}
        />
      </Row>
      <Row wrap justify="space-between" style={styles.rules}>
        <PillGroup
          label={t('group.type')}
          options={[
            { value: false, label: t('group.single') },
            { value: true, label: t('group.multiple') },
          ]}
          value={group.multi}
          onChange={multi => onChange({ ...group, multi })}
        />
        <Row>
          <Text variant="small" color="secondaryText">
            {t('group.required')}
          </Text>
          <Switch
            label={t('group.required')}
            value={group.required}
            onChange={required => onChange({ ...group, required })}
          />
        </Row>
      </Row>
      {group.multi && (
        <Row justify="space-between" style={styles.rules}>
          <Text>{t('group.maxPicks')}</Text>
          <Stepper
            label={t('group.maxPicks')}
            value={maxPicks}
            min={1}
            max={Math.max(1, group.choices.length)}
            onChange={value => onChange({ ...group, maxPicks: value })}
          />
        </Row>
      )}
      <Divider />
      <ChoiceList path={`${path}.choices`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  collapsedCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  headerButton: { height: sizes.control },
  name: { flex: 1 },
  rules: { paddingLeft: spacing.xxxl, paddingRight: spacing.sm },
});

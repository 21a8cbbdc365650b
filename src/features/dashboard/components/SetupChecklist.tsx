import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import type { SetupStep } from '../hooks/useSetupSteps';

function StepRow({ step: { name, isDone, start } }: { step: SetupStep }) {
  const { t } = useTranslation('dashboard');
  const label = t(`checklist.${name}`);

  return (
    <Touchable
      aria-label={isDone ? t('checklist.doneStep', { step: label }) : label}
      onPress={start}
      style={styles.step}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isDone ? 'success' : 'inactive'}
      />
      <Column fill>
        <Text variant={isDone ? 'body' : 'bodyStrong'} color={isDone ? 'secondaryText' : 'text'}>
          {label}
        </Text>
      </Column>
      <Icon
        name={name === 'share' ? 'copy-outline' : 'chevron-forward'}
        size={18}
        color="secondaryText"
      />
    </Touchable>
  );
}

export function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  const { t } = useTranslation('dashboard');
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card
      title={t('checklist.title')}
      description={t('checklist.progress', { doneCount, stepCount: steps.length })}
      style={styles.card}
    >
      {steps.map(step => (
        <StepRow key={step.name} step={step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});

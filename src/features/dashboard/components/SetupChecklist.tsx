import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import type { SetupStep } from '../hooks/useSetupSteps';

const STEP_ICONS: Record<SetupStep['name'], IconName> = {
  menu: 'ice-cream-outline',
  bank: 'card-outline',
  share: 'link-outline',
  channel: 'chatbubbles-outline',
};

function StepRow({ step: { name, isDone, start } }: { step: SetupStep }) {
  const { t } = useTranslation('dashboard');
  const label = t(`checklist.${name}`);

  return (
    <Touchable
      aria-label={isDone ? t('checklist.doneStep', { step: label }) : label}
      onPress={start}
      style={styles.step}
    >
      <IconCircle
        icon={isDone ? 'checkmark' : STEP_ICONS[name]}
        size={36}
        tone={isDone ? 'success' : 'accent'}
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
    <Card title={t('checklist.title')} style={styles.card}>
      <Row gap="md">
        <ProgressBar fraction={doneCount / steps.length} />
        <Text variant="footnote" color="secondaryText">
          {t('checklist.progress', { doneCount, stepCount: steps.length })}
        </Text>
      </Row>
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

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Question } from '../../../api/generated';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { radii, spacing } from '../../../theme';
import {
  BLOCK_ICONS,
  DEFAULT_MAX_LENGTHS,
  QUESTION_TYPES,
  type QuestionValues,
} from '../questionForm';

export function QuestionTypeField() {
  const { t } = useTranslation('orderForm');
  const { values, setValues } = useFormikContext<QuestionValues>();

  // A character limit that the owner has not changed follows the type.
  const selectType = (type: Question['type']) => {
    const hasDefaultLimit = Object.values(DEFAULT_MAX_LENGTHS).includes(values.maxLength);
    const maxLength = (hasDefaultLimit && DEFAULT_MAX_LENGTHS[type]) || values.maxLength;
    setValues({ ...values, type, maxLength });
  };

  return (
    <FieldFrame label={t('editor.type')}>
      <Row wrap role="radiogroup" aria-label={t('editor.type')}>
        {QUESTION_TYPES.map(type => (
          <Pill
            key={type}
            role="radio"
            icon={BLOCK_ICONS[type]}
            label={t(`types.${type}`)}
            isSelected={type === values.type}
            onPress={() => selectType(type)}
            style={styles.tile}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});

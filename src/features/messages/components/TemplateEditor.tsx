import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  useUpdateNotificationTemplateMutation,
  type NotificationTemplate,
} from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StepperField } from '../../../components/form/fields';
import { Form } from '../../../components/form/Form';
import { FormActionBar } from '../../../components/form/FormActions';
import { PlaceholderField } from '../../../components/form/PlaceholderField';
import { createTextSchema } from '../../../components/form/validation';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column, Row } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { countCharacters } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme';
import {
  findUnknownPlaceholders,
  MAX_BODY_LENGTH,
  MAX_OFFSET_HOURS,
  PLACEHOLDER_NAMES,
  renderBody,
} from '../placeholders';
import { MessagePreview } from './MessagePreview';
import { ReviewChip } from './ReviewChip';
import { TemplateNotices } from './TemplateNotices';

const templateSchema = z.object({
  body: createTextSchema(MAX_BODY_LENGTH).superRefine((body, context) => {
    const names = findUnknownPlaceholders(body).join(', ');
    if (names) {
      context.addIssue(i18n.t('editor.unknownPlaceholder', { ns: 'messages', names }));
    }
  }),
  offsetHours: z.int().min(1).max(MAX_OFFSET_HOURS).optional(),
});

interface TemplateEditorProps {
  template: NotificationTemplate;
  sampleValues: Record<string, string>;
}

export function TemplateEditor({ template, sampleValues }: TemplateEditorProps) {
  const { t } = useTranslation(['messages', 'common']);
  const [updateTemplate] = useUpdateNotificationTemplateMutation();
  const { id, trigger, body, offsetHours, reviewStatus } = template;
  const placeholders = PLACEHOLDER_NAMES.map(name => ({ name, label: t(`placeholder.${name}`) }));

  const handleSubmit = async (changes: z.output<typeof templateSchema>) => {
    const saved = await updateTemplate({
      notificationTemplateId: id,
      notificationTemplateChanges: changes,
    }).unwrap();
    const isSubmitted = saved.reviewStatus === 'inReview' && saved.body !== body;
    showToast({ message: isSubmitted ? t('editor.submitted') : t('common:saved') });
  };

  return (
    <Form
      initialValues={{ body, offsetHours: offsetHours ?? undefined }}
      schema={templateSchema}
      onSubmit={handleSubmit}
    >
      {({ values, setFieldValue }) => {
        const previewText = renderBody(values.body, sampleValues);
        return (
          <>
            <PaneHeader
              title={t(`trigger.${trigger}`)}
              subtitle={t(`timing.${trigger}`, { hours: values.offsetHours })}
              actions={
                <Row style={styles.status}>
                  <ReviewChip status={reviewStatus} />
                </Row>
              }
            />
            <ScrollPane>
              <TemplateNotices template={template} />
              {(trigger === 'paymentReminder' || trigger === 'pickupReminder') && (
                <Card>
                  <StepperField
                    name="offsetHours"
                    label={t(`editor.offset.${trigger}`)}
                    hint={t('editor.offsetHint')}
                    min={1}
                    max={MAX_OFFSET_HOURS}
                  />
                </Card>
              )}
              <Row wrap gap="md" align="flex-start">
                <Card style={styles.column}>
                  <PlaceholderField
                    name="body"
                    label={t('editor.body')}
                    hint={t('editor.bodyHint')}
                    characterLimit={MAX_BODY_LENGTH}
                    insertLabel={t('editor.insert')}
                    placeholders={placeholders}
                  />
                </Card>
                <Column gap="md" style={styles.column}>
                  <Card title={t('editor.preview')}>
                    <MessagePreview text={previewText} />
                    {countCharacters(previewText) > MAX_BODY_LENGTH && (
                      <Banner isInset tone="warning" message={t('editor.previewTooLong')} />
                    )}
                  </Card>
                  {reviewStatus !== 'approved' && (
                    <Card title={t('editor.approvedBody')}>
                      <MessagePreview text={renderBody(template.approvedBody, sampleValues)} />
                    </Card>
                  )}
                </Column>
              </Row>
            </ScrollPane>
            <FormActionBar
              leading={
                values.body !== template.defaultBody && (
                  <Button
                    variant="link"
                    label={t('editor.restoreDefault')}
                    onPress={() => setFieldValue('body', template.defaultBody)}
                  />
                )
              }
            />
          </>
        );
      }}
    </Form>
  );
}

const styles = StyleSheet.create({
  status: { paddingRight: spacing.sm },
  // The editor and its preview sit side by side wherever both fit.
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});

import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useUpdateShopMutation, type ShopChanges } from '../../../api/generated';
import { Form, type SubmitHelpers } from '../../../components/form/Form';
import { FormActionBar } from '../../../components/form/FormActions';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { showToast } from '../../../components/Toast';

interface ShopFormProps {
  title: string;
  initialValues: FormikValues;
  schema: z.ZodType<ShopChanges>;
  children: ReactNode;
}

/** A Settings pane that edits some fields of the shop. */
export function ShopForm({ title, initialValues, schema, children }: ShopFormProps) {
  const { t } = useTranslation();
  const [updateShop] = useUpdateShopMutation();

  // Sending only the edited fields keeps another device's changes to the others.
  const handleSubmit = async (
    fields: ShopChanges,
    { editedNames }: SubmitHelpers<FormikValues>,
  ) => {
    const shopChanges = Object.fromEntries(
      Object.entries(fields).filter(([name]) => editedNames.includes(name)),
    );
    await updateShop({ shopChanges }).unwrap();
    showToast({ message: t('saved') });
  };

  return (
    <Form initialValues={initialValues} schema={schema} onSubmit={handleSubmit}>
      <PaneHeader title={title} />
      <ScrollPane>{children}</ScrollPane>
      <FormActionBar />
    </Form>
  );
}

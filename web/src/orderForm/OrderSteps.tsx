import { useState } from 'react';

import { DetailsStep } from './details/DetailsStep';
import type { Line } from './draft';
import { focusFirstError } from './focus';
import { MenuStep } from './menu/MenuStep';
import { OptionSheet } from './menu/OptionSheet';
import { OrderFormContext, type OrderForm } from './OrderFormContext';
import { PickupStep } from './pickup/PickupStep';
import { RefusalNotice } from './RefusalNotice';
import { ReviewStep } from './review/ReviewStep';
import { StepLayout } from './StepLayout';
import { findInvalidStepIndex, listSteps, type Step } from './steps';
import { useStepHistory } from './useStepHistory';
import { useSubmission } from './useSubmission';
import { validateDraft } from './validation';

interface OrderStepsProps {
  form: Omit<OrderForm, 'errors'>;
  refreshPage: () => Promise<unknown>;
}

export function OrderSteps({ form, refreshPage }: OrderStepsProps) {
  const { page, draft, updateDraft } = form;
  const { submitDraft, isSubmitting, refusal } = useSubmission(page, draft, refreshPage);
  const steps = listSteps(page.form.blocks);

  // A changed form is explained by RefusalNotice; its changes need not be errors.
  const serverErrors = refusal?.error.code === 'invalid_fields' ? refusal.error.fieldErrors : [];
  const errors = {
    ...Object.fromEntries(serverErrors.map(({ path, code }) => [path, code])),
    ...validateDraft(page, draft),
  };
  const invalidStepIndex = findInvalidStepIndex(steps, Object.keys(errors));
  const navigation = useStepHistory(invalidStepIndex === -1 ? steps.length - 1 : invalidStepIndex);
  const { stepIndex } = navigation;
  const step = steps[stepIndex];

  const [errorStepIndex, setErrorStepIndex] = useState<number | null>(null);
  const hasStartedOrder = draft.lines.length > 0;
  if (navigation.isReturningToInvalidStep && hasStartedOrder && errorStepIndex !== stepIndex) {
    setErrorStepIndex(stepIndex);
  }

  const handleContinue = () => {
    if (stepIndex === invalidStepIndex) {
      setErrorStepIndex(stepIndex);
      focusFirstError();
    } else if (step.type === 'review') {
      submitDraft();
    } else {
      setErrorStepIndex(null);
      navigation.goToNextStep();
    }
  };

  const editLine = (line: Line) => {
    updateDraft({ editedLine: line });
    navigation.openSheet();
  };

  const returnToStep = (type: Step['type']) =>
    navigation.returnToStep(steps.findIndex(other => other.type === type));

  return (
    <OrderFormContext value={{ ...form, errors: errorStepIndex === stepIndex ? errors : {} }}>
      <StepLayout
        steps={steps}
        stepIndex={stepIndex}
        isSubmitting={isSubmitting}
        onContinue={handleContinue}
      >
        {refusal && <RefusalNotice refusal={refusal} isReviewStep={step.type === 'review'} />}
        {step.type === 'menu' && <MenuStep onEditLine={editLine} />}
        {step.type === 'pickup' && <PickupStep />}
        {(step.type === 'details' || step.type === 'questions') && <DetailsStep step={step} />}
        {step.type === 'review' && <ReviewStep onEdit={returnToStep} />}
      </StepLayout>
      {navigation.isSheetOpen && <OptionSheet onClose={navigation.closeSheet} />}
    </OrderFormContext>
  );
}

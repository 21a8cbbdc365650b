import type { Block } from '../types';

export interface Step {
  type: 'menu' | 'pickup' | 'details' | 'questions' | 'review';
  blocks: Block[];
  /** Whether the step also asks for the payment details and the consents. */
  hasConsents: boolean;
}

const CONSENT_PATHS = [
  'depositorName',
  'cashReceiptNumber',
  'privacyConsent',
  'refundPolicyConsent',
];

const isFieldStep = (step: Step | undefined): step is Step =>
  step?.type === 'details' || step?.type === 'questions';

/**
 * Splits the published blocks into steps, in their order. Consecutive fields share a step.
 * A menu item's own questions are asked in its option sheet instead.
 */
export function listSteps(blocks: Block[]): Step[] {
  const steps: Step[] = [];
  for (const block of blocks.filter(({ question }) => !question?.menuItemIds.length)) {
    const previousStep = steps.at(-1);
    if (block.type === 'menu' || block.type === 'pickup') {
      steps.push({ type: block.type, blocks: [block], hasConsents: false });
    } else if (isFieldStep(previousStep)) {
      previousStep.blocks.push(block);
    } else {
      steps.push({ type: 'questions', blocks: [block], hasConsents: false });
    }
  }
  const detailsSteps = steps.filter(step =>
    step.blocks.some(({ type }) => type === 'name' || type === 'phone'),
  );
  for (const step of detailsSteps) {
    step.type = 'details';
    step.hasConsents = step === detailsSteps.at(-1);
  }
  return [...steps, { type: 'review', blocks: [], hasConsents: false }];
}

/** Returns the request path of the field that `block` fills. */
export function getBlockPath(block: Block): string {
  const paths = {
    menu: 'items',
    pickup: 'pickupAt',
    name: 'customerName',
    phone: 'phone',
    question: `answers.${block.question?.id}`,
  };
  return paths[block.type];
}

/** Returns the index of the first step that owns one of `errorPaths`, or -1. */
export function findInvalidStepIndex(steps: Step[], errorPaths: string[]): number {
  return steps.findIndex(step =>
    [...step.blocks.map(getBlockPath), ...(step.hasConsents ? CONSENT_PATHS : [])].some(stepPath =>
      errorPaths.some(path => path === stepPath || path.startsWith(`${stepPath}.`)),
    ),
  );
}

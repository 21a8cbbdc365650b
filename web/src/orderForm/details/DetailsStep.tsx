import type { Block } from '../../types';
import { useOrderForm } from '../OrderFormContext';
import { QuestionField } from '../QuestionField';
import { getBlockPath, type Step } from '../steps';
import { Consents } from './Consents';
import styles from './Details.module.css';
import { NameField, PaymentFields, PhoneField } from './DraftFields';

export function DetailsStep({ step }: { step: Step }) {
  const { draft, updateDraft, errors } = useOrderForm();

  const renderBlock = (block: Block) => {
    const path = getBlockPath(block);
    const { question } = block;
    if (!question) {
      return block.type === 'name' ? <NameField key={path} /> : <PhoneField key={path} />;
    }
    return (
      <QuestionField
        key={path}
        question={question}
        value={draft.answers[question.id]}
        onChange={value =>
          updateDraft(({ answers }) => ({ answers: { ...answers, [question.id]: value } }))
        }
        errorCode={errors[path]}
      />
    );
  };

  return (
    <>
      <div className={`card ${styles.fields}`}>{step.blocks.map(renderBlock)}</div>
      {step.hasConsents && (
        <>
          <div className={`card ${styles.fields}`}>
            <PaymentFields />
          </div>
          <Consents />
        </>
      )}
    </>
  );
}

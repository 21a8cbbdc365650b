import { Column, Row } from '../Stack';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../Switch';
import { Text } from '../Text';
import { FieldMessage } from './FieldFrame';
import { useFormField } from './useFormField';

interface OptionalStepperFieldProps {
  name: string;
  switchLabel: string;
  description?: string;
  stepperLabel: string;
  /** The value that turning the switch on starts from. */
  defaultValue: number;
  min: number;
  max: number;
}

/** A number that a switch turns on. The form's value is null while it is off. */
export function OptionalStepperField({
  name,
  switchLabel,
  description,
  stepperLabel,
  defaultValue,
  min,
  max,
}: OptionalStepperFieldProps) {
  const { value, error, onChange } = useFormField<number | null>(name);

  return (
    <Column gap="sm">
      <SwitchRow
        label={switchLabel}
        description={description}
        value={value !== null}
        onChange={isOn => onChange(isOn ? defaultValue : null)}
      />
      {value !== null && (
        <Row gap="md">
          <Column fill>
            <Text>{stepperLabel}</Text>
          </Column>
          <Stepper label={stepperLabel} value={value} min={min} max={max} onChange={onChange} />
        </Row>
      )}
      <FieldMessage error={error} />
    </Column>
  );
}

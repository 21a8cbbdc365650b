import { Column, Row } from '../Stack';
import { Stepper, type StepperProps } from '../Stepper';
import { SwitchRow } from '../Switch';
import { Text } from '../Text';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldMessage } from './FieldFrame';
import { useFormField } from './useFormField';

type BoundProps<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

export function SwitchField({
  name,
  ...props
}: {
  name: string;
  label: string;
  description?: string;
}) {
  const { value, onChange } = useFormField<boolean>(name);
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

export function StepperField({
  name,
  hint,
  ...props
}: BoundProps<StepperProps> & { hint?: string }) {
  const { value, error, onChange } = useFormField<number>(name);
  return (
    <Row gap="md">
      <Column fill>
        <Text>{props.label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Column>
      <Stepper value={value} onChange={onChange} {...props} />
    </Row>
  );
}

export function DateTimeField({
  name,
  isClearable,
  ...props
}: BoundProps<DateTimeInputProps> & { isClearable?: boolean }) {
  const { value, error, onChange } = useFormField<string | null>(name);
  return (
    <DateTimeInput
      value={value}
      error={error}
      onChange={onChange}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...props}
    />
  );
}

/** The error of a value that has no field of its own, such as a list. */
export function FieldError({ name }: { name: string }) {
  return <FieldMessage error={useFormField(name).error} />;
}

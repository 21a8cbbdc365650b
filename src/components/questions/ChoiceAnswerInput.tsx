import { View } from 'react-native';

import { ChoiceRow } from '../ChoiceRow';
import { FieldFrame, type FieldFrameProps } from '../form/FieldFrame';

interface ChoiceAnswerInputProps extends FieldFrameProps {
  choices: string[];
  isMultiple: boolean;
  values: string[];
  onChange(values: string[]): void;
}

/** Pressing a picked choice clears it. */
export function ChoiceAnswerInput({
  choices,
  isMultiple,
  values,
  onChange,
  ...frameProps
}: ChoiceAnswerInputProps) {
  // An existing order can hold a choice that the form no longer offers.
  const shownChoices = [...new Set([...choices, ...values])];

  const handlePress = (choice: string) => {
    if (values.includes(choice)) {
      onChange(values.filter(value => value !== choice));
    } else {
      onChange(isMultiple ? [...values, choice] : [choice]);
    }
  };

  return (
    <FieldFrame {...frameProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={frameProps.label}>
        {shownChoices.map(choice => (
          <ChoiceRow
            key={choice}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={choice}
            isChecked={values.includes(choice)}
            onPress={() => handlePress(choice)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';

interface AmountRowProps {
  label: string;
  amount: string;
  isDue?: boolean;
}

export function AmountRow({ label, amount, isDue }: AmountRowProps) {
  return (
    <Row accessible aria-label={`${label} ${amount}`}>
      <Column fill>
        <Text variant="small" color={isDue ? 'danger' : 'secondaryText'}>
          {label}
        </Text>
      </Column>
      <Text variant="smallStrong" color={isDue ? 'danger' : 'text'}>
        {amount}
      </Text>
    </Row>
  );
}

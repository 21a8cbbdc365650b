import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';

interface DepositHeadingProps {
  deposit: { depositorName: string | null; amount: number };
  caption?: string;
}

export function DepositHeading({ deposit, caption }: DepositHeadingProps) {
  const { t } = useTranslation('payments');
  const language = useLanguage();
  return (
    <Row align="flex-start">
      <Column fill>
        <Text variant="row">{deposit.depositorName ?? t('match.unknownDepositor')}</Text>
        {caption ? (
          <Text variant="footnote" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </Column>
      <Text variant="row" color="success">
        {`+${formatWon(deposit.amount, language)}`}
      </Text>
    </Row>
  );
}

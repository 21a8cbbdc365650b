import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';

export const LINE_PHOTO_SIZE = 44;

interface LineSummaryProps {
  photoUrl: string | null | undefined;
  title: string;
  choices: string[];
  total: number;
}

/** One line of an order: its photo, name, chosen options and total. */
export function LineSummary({ photoUrl, title, choices, total }: LineSummaryProps) {
  const language = useLanguage();
  return (
    <Row gap="md">
      <RemoteImage path={photoUrl} size={LINE_PHOTO_SIZE} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {choices.length > 0 && (
          <Text variant="footnote" color="secondaryText">
            {choices.join(' · ')}
          </Text>
        )}
      </Column>
      <Text variant="smallStrong">{formatWon(total, language)}</Text>
    </Row>
  );
}

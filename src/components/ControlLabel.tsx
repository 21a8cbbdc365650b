import { Column } from './Stack';
import { Text } from './Text';

/** The text beside a switch, a radio button or a checkbox. Fills the rest of its row. */
export function ControlLabel({ label, description }: { label: string; description?: string }) {
  return (
    <Column fill>
      <Text>{label}</Text>
      {description ? (
        <Text variant="footnote" color="secondaryText">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}

import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

export function LabelledValue({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
    </Column>
  );
}

import { useTranslation } from 'react-i18next';

import { PillGroup } from '../../../components/Pill';
import { Row } from '../../../components/Stack';

export type DashboardView = 'pickups' | 'prepList';

interface DashboardViewPickerProps {
  view: DashboardView;
  onChange(view: DashboardView): void;
}

export function DashboardViewPicker({ view, onChange }: DashboardViewPickerProps) {
  const { t } = useTranslation('prepList');
  return (
    <Row>
      <PillGroup
        label={t('view')}
        options={[
          { value: 'pickups', label: t('pickups') },
          { value: 'prepList', label: t('title') },
        ]}
        value={view}
        onChange={onChange}
      />
    </Row>
  );
}

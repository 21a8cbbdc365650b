import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';

export type DashboardView = 'pickups' | 'prepList';

interface DashboardViewPickerProps {
  view: DashboardView;
  onChange(view: DashboardView): void;
}

export function DashboardViewPicker({ view, onChange }: DashboardViewPickerProps) {
  const { t } = useTranslation('prepList');
  return (
    <SegmentedControl
      label={t('view')}
      options={[
        { value: 'pickups', label: t('pickups') },
        { value: 'prepList', label: t('title') },
      ]}
      value={view}
      onChange={onChange}
    />
  );
}

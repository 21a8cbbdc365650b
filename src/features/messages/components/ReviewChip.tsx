import { useTranslation } from 'react-i18next';

import type { NotificationTemplate } from '../../../api/generated';
import { Chip } from '../../../components/Chip';

const REVIEW_TONES = { approved: 'success', inReview: 'warning', rejected: 'danger' } as const;

export function ReviewChip({ status }: { status: NotificationTemplate['reviewStatus'] }) {
  const { t } = useTranslation('messages');
  return <Chip label={t(`review.${status}`)} tone={REVIEW_TONES[status]} />;
}

import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ReplyWindow } from '../replyRules';

export function ReplyWindowNotice({ replyWindow }: { replyWindow: ReplyWindow }) {
  const { t } = useTranslation('inbox');

  if (replyWindow.status === 'closing') {
    const hours = Math.floor(replyWindow.remainingMinutes / 60);
    const minutes = replyWindow.remainingMinutes % 60;
    const key = hours > 0 ? 'window.closingInHours' : 'window.closingInMinutes';
    return <Banner tone="warning" icon="time-outline" message={t(key, { hours, minutes })} />;
  }
  return replyWindow.status === 'closed' ? (
    <Banner icon="lock-closed-outline" message={t('window.closed')} />
  ) : null;
}

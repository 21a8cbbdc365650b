import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { SplitView } from '../../../navigation/SplitView';
import { MenuItemPane } from '../components/MenuItemPane';
import { MenuList, NEW_ITEM_ID } from '../components/MenuList';

const renderPane = (id: string) => <MenuItemPane itemId={id === NEW_ITEM_ID ? undefined : id} />;

export function MenuScreen() {
  const { t } = useTranslation('menu');
  return (
    <SplitView
      list={<MenuList />}
      renderDetail={renderPane}
      placeholder={
        <EmptyState
          icon="create-outline"
          title={t('placeholder.title')}
          message={t('placeholder.message')}
        />
      }
    />
  );
}

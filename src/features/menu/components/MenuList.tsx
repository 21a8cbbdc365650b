import { useTranslation } from 'react-i18next';

import { useReorderMenuItemsMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GradientHeader } from '../../../components/GradientHeader';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { ScrollPane } from '../../../components/ScrollPane';
import { Skeleton } from '../../../components/Skeleton';
import { showErrorToast } from '../../../components/Toast';
import { useSelection } from '../../../navigation/useSelection';
import {
  selectHasFirstSync,
  selectIsOnline,
  selectMenuItems,
  useAppSelector,
  usePullToRefresh,
} from '../../../store';
import { MenuItemCard } from './MenuItemCard';

/** The selection that opens an empty editor. */
export const NEW_ITEM_ID = 'new';

/** Returns the menu, in the requested order while a move is being saved. */
function useReorderableMenu() {
  const storedItems = useAppSelector(selectMenuItems);
  const [reorderMenuItems, { isLoading, originalArgs }] = useReorderMenuItemsMutation();
  const pendingIds = isLoading ? originalArgs?.menuOrder.menuItemIds : undefined;
  const items = pendingIds
    ? [...storedItems].sort(
        (first, second) => pendingIds.indexOf(first.id) - pendingIds.indexOf(second.id),
      )
    : storedItems;

  const moveMenuItem = (fromIndex: number, toIndex: number) => {
    const menuItemIds = moveItem(items, fromIndex, toIndex).map(item => item.id);
    reorderMenuItems({ menuOrder: { menuItemIds } }).unwrap().catch(showErrorToast);
  };
  return { items, moveMenuItem };
}

export function MenuList() {
  const { t } = useTranslation(['menu', 'common']);
  const { selectedId, select } = useSelection();
  const { items, moveMenuItem } = useReorderableMenu();
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const isOnline = useAppSelector(selectIsOnline);
  const { refreshing, onRefresh } = usePullToRefresh();
  const addItem = () => select(NEW_ITEM_ID);

  return (
    <>
      <GradientHeader
        title={t('common:sections.Menu')}
        actions={
          <Button
            isCompact
            variant="onGradient"
            icon="add"
            label={t('addItem')}
            onPress={addItem}
          />
        }
      />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      {items.length === 0 && !hasFirstSync ? (
        <Skeleton />
      ) : (
        <ScrollPane isRefreshing={refreshing} onRefresh={onRefresh}>
          {items.length === 0 ? (
            <EmptyState
              icon="ice-cream-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), icon: 'add', onPress: addItem }}
            />
          ) : (
            <ReorderableList
              items={items}
              getKey={item => item.id}
              getLabel={item => item.name}
              onMove={moveMenuItem}
              renderItem={(item, _index, handle) => (
                <MenuItemCard
                  item={item}
                  handle={handle}
                  isSelected={item.id === selectedId}
                  onPress={() => select(item.id)}
                />
              )}
            />
          )}
        </ScrollPane>
      )}
    </>
  );
}

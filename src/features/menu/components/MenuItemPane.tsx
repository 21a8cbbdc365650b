import { useTranslation } from 'react-i18next';

import {
  useCreateMenuItemMutation,
  useDeleteMenuItemMutation,
  useUpdateMenuItemMutation,
  type MenuItem,
  type MenuItemInput,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { EmptyState } from '../../../components/EmptyState';
import { Form } from '../../../components/form/Form';
import { FormActionBar } from '../../../components/form/FormActions';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useLayout } from '../../../hooks/useLayout';
import { useSelection } from '../../../navigation/useSelection';
import { selectMenuItemById, useAppSelector } from '../../../store';
import { createMenuItemValues, menuItemSchema } from '../menuItemForm';
import { AllergenCard, AvailabilityCard, BasicsCard } from './itemCards';
import { OptionGroupList } from './OptionGroupList';

function DeleteItemButton({ item }: { item: MenuItem }) {
  const { t } = useTranslation(['menu', 'common']);
  const confirm = useConfirm();
  const { replaceSelection } = useSelection();
  const [deleteMenuItem, { isLoading }] = useDeleteMenuItemMutation();

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: item.name }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMenuItem({ menuItemId: item.id })
        .unwrap()
        .then(() => replaceSelection(undefined), showErrorToast);
    }
  };

  return (
    <Button
      variant="dangerLink"
      icon="trash-outline"
      label={t('delete.action')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}

/** Edits the item `itemId`, or a new item when it is undefined. */
export function MenuItemPane({ itemId }: { itemId: string | undefined }) {
  const { t } = useTranslation(['menu', 'common']);
  const { isSplit } = useLayout();
  const { replaceSelection } = useSelection();
  const item = useAppSelector(state => (itemId ? selectMenuItemById(state, itemId) : undefined));
  const [createMenuItem] = useCreateMenuItemMutation();
  const [updateMenuItem] = useUpdateMenuItemMutation();
  const isMounted = useIsMountedRef();

  if (itemId && !item) {
    return (
      <>
        <PaneHeader title={t('editItem')} isHiddenInSplit />
        <EmptyState icon="trash-outline" tone="neutral" title={t('deleted')} />
      </>
    );
  }

  const handleSubmit = async (input: MenuItemInput) => {
    const request = item
      ? updateMenuItem({ menuItemId: item.id, menuItemChanges: input })
      : createMenuItem({ menuItemInput: input });
    const savedItem = await request.unwrap();
    showToast({ message: t('common:saved') });
    if (isMounted.current) {
      replaceSelection(isSplit ? savedItem.id : undefined);
    }
  };

  return (
    <Form
      initialValues={createMenuItemValues(item)}
      schema={menuItemSchema}
      onSubmit={handleSubmit}
    >
      <PaneHeader title={t(item ? 'editItem' : 'newItem')} isHiddenInSplit />
      <ScrollPane>
        <BasicsCard />
        <OptionGroupList />
        <AllergenCard />
        <AvailabilityCard />
      </ScrollPane>
      <FormActionBar leading={item && <DeleteItemButton item={item} />} />
    </Form>
  );
}

import { SplitView } from '../../../navigation/SplitView';
import { MenuItemPane } from '../components/MenuItemPane';
import { MenuList, NEW_ITEM_ID } from '../components/MenuList';
import { MenuPlaceholder } from '../components/MenuPlaceholder';

const renderPane = (id: string) => <MenuItemPane itemId={id === NEW_ITEM_ID ? undefined : id} />;

export function MenuScreen() {
  return (
    <SplitView list={<MenuList />} renderDetail={renderPane} placeholder={<MenuPlaceholder />} />
  );
}

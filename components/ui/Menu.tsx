import { View } from 'react-native';

import { useSheet } from '@/hooks/useSheet';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { Row } from './Row';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => unknown;
}

/** False, null and undefined entries are skipped, so that an item can be conditional. */
export type MenuItems = (MenuItem | false | null | undefined)[];

/** The content of a sheet of actions or choices. Pressing an item closes the sheet. */
function Menu({ items }: { items: MenuItems }) {
  const { isSheetOpen, closeSheet } = useSheet();

  function selectItem(item: MenuItem) {
    // A sheet still receives presses while it closes.
    if (!isSheetOpen()) return;
    closeSheet();
    item.onPress();
  }

  return (
    <View className="gap-3">
      {items.map(
        (item, index) =>
          item && (
            <Row
              key={index}
              title={item.label}
              titleColor={item.isDestructive ? 'danger' : 'foreground'}
              detail={item.detail}
              leading={
                item.icon && (
                  <IconCircle icon={item.icon} tone={item.isDestructive ? 'danger' : 'success'} />
                )
              }
              trailing={item.isSelected ? <Icon name="check" color="link" /> : null}
              accessibilityLabel={item.isSelected ? `${item.label}, selected` : undefined}
              onPress={() => selectItem(item)}
            />
          ),
      )}
    </View>
  );
}

/** Returns a function that opens a sheet of items. */
export function useMenu() {
  const { showSheet } = useSheet();

  return function showMenu(title: string, items: MenuItems) {
    showSheet({ title, content: <Menu items={items} /> });
  };
}

/** The header button that opens a screen's rare and destructive actions. */
export function MenuButton({ title, items }: { title: string; items: MenuItems }) {
  const showMenu = useMenu();
  return (
    <IconButton
      icon="more-horizontal"
      accessibilityLabel="More actions"
      onPress={() => showMenu(title, items)}
    />
  );
}

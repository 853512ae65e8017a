import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { MenuContext, type MenuItem, type PickMenuItem } from '@/context/menu';
import { space } from '@/styles/tokens';

import { BottomSheet } from './BottomSheet';

interface OpenMenu {
  title: string;
  items: MenuItem[];
  resolve: (item: MenuItem | undefined) => void;
}

/** The action sheet library has no dialog role and takes no focus in browsers. */
export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const [menu, setMenu] = useState<OpenMenu | null>(null);
  const pickMenuItem = useCallback<PickMenuItem>(
    (title, items) => new Promise((resolve) => setMenu({ title, items, resolve })),
    [],
  );

  function closeMenu(chosenItem?: MenuItem): void {
    setMenu(null);
    menu?.resolve(chosenItem);
  }

  return (
    <MenuContext value={pickMenuItem}>
      {children}
      {menu && (
        <BottomSheet title={menu.title} onClose={closeMenu}>
          <ScrollView contentContainerStyle={styles.list}>
            {menu.items.map((item, index) => (
              <Touchable key={index} onPress={() => closeMenu(item)} style={styles.item}>
                <AppText tone={item.destructive ? 'danger' : 'text'}>{item.label}</AppText>
              </Touchable>
            ))}
          </ScrollView>
        </BottomSheet>
      )}
    </MenuContext>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.xs },
  item: { minHeight: 52, justifyContent: 'center', paddingHorizontal: space.md },
});

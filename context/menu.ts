import { createRequiredContext } from './requiredContext';

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  destructive?: boolean;
}

/** Resolves to the chosen item, or to undefined when the menu is dismissed. */
export type PickMenuItem = (title: string, items: MenuItem[]) => Promise<MenuItem | undefined>;

export const [MenuContext, usePickMenuItem] = createRequiredContext<PickMenuItem>('MenuContext');

import type { MenuItemPublic } from "@/api/generated";

/** A category's name, or one of its items. */
export type MenuEditorRow = string | MenuItemPublic;

export function listCategories(items: MenuItemPublic[]): string[] {
  return [...new Set(items.map((item) => item.category))];
}

/** Groups the items whose name or category contains every word of `searchText`. */
export function buildMenuEditorRows(items: MenuItemPublic[], searchText: string): MenuEditorRow[] {
  const words = searchText.toLowerCase().split(/\s+/);
  const matches = items.filter(({ name, category }) =>
    words.every((word) => `${name} ${category}`.toLowerCase().includes(word)),
  );
  return listCategories(matches).flatMap((category) => [
    category,
    ...matches.filter((item) => item.category === category),
  ]);
}

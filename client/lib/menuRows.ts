import type { MenuItemPublic } from "@/api/generated";

/** A category's name, or one of its items. */
export type MenuRow = string | MenuItemPublic;

export function isCategoryRow(row: MenuRow): row is string {
  return typeof row === "string";
}

export function getMenuRowKey(row: MenuRow): string {
  return isCategoryRow(row) ? row : row.id;
}

export function getMenuRowType(row: MenuRow): "category" | "item" {
  return isCategoryRow(row) ? "category" : "item";
}

export function listCategories(items: MenuItemPublic[]): string[] {
  return [...new Set(items.map((item) => item.category))];
}

/** Returns the items whose name or category contains every word of `searchText`. */
export function filterMenuItems(items: MenuItemPublic[], searchText: string): MenuItemPublic[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return items.filter(({ name, category }) =>
    words.every((word) => `${name} ${category}`.toLowerCase().includes(word)),
  );
}

export function buildMenuRows(items: MenuItemPublic[]): MenuRow[] {
  return listCategories(items).flatMap((category) => [
    category,
    ...items.filter((item) => item.category === category),
  ]);
}

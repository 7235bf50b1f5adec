import type { MenuItemPublic } from "@/api/generated";

/** A category's name, or one of its items. */
export type MenuRow = string | MenuItemPublic;

export function isCategoryRow(row: MenuRow): row is string {
  return typeof row === "string";
}

export function buildMenuRows(items: MenuItemPublic[]): MenuRow[] {
  const categories = [...new Set(items.map((item) => item.category))];
  return categories.flatMap((category) => [
    category,
    ...items.filter((item) => item.category === category),
  ]);
}

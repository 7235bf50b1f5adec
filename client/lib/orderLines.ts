import type { OrderLine } from "@/api/generated";

/** The result takes the direction of the dish names, so that truncation removes its end. */
export function summarizeOrderLines(lines: OrderLine[]): string {
  return lines.map((line) => `${line.qty} × ${line.name}`).join(" · ");
}

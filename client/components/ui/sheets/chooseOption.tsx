import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SheetHeading, type SheetHeadingProps } from "@/components/ui/sheets/SheetHeading";
import type { Tone } from "@/constants/theme";
import { openSheet } from "@/stores/sheet";

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface Choice<Value> extends SheetHeadingProps {
  options: Option<Value>[];
  selectedValue?: Value;
}

export function chooseOption<const Value>({
  options,
  selectedValue,
  ...heading
}: Choice<Value>): Promise<Value | undefined> {
  return openSheet<Value>((close) => (
    <>
      <SheetHeading {...heading} />
      <RowGroup>
        {options.map(({ value, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            hasChevron={false}
            trailing={
              value === selectedValue && <Icon name="checkmark-circle" size={24} color="primary" />
            }
            onPress={() => close(value)}
          />
        ))}
      </RowGroup>
    </>
  ));
}

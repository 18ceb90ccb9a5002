import type { ReactNode } from "react";

import ListRow, { type ListRowProps } from "./ListRow";
import OptionSheet, { type OptionSheetProps } from "./overlay/OptionSheet";
import { useOverlay } from "./overlay/OverlayProvider";

interface Props<Value> extends OptionSheetProps<Value>, Pick<ListRowProps, "icon" | "leading"> {
  selectedValue: Value;
}

/** Shows the selected value, and opens a sheet to change it. */
export default function OptionRow<Value>({
  icon,
  leading,
  ...sheetProps
}: Props<Value>): ReactNode {
  const { showOverlay } = useOverlay();

  return (
    <ListRow
      icon={icon}
      leading={leading}
      title={sheetProps.title}
      description={sheetProps.getLabel(sheetProps.selectedValue)}
      onPress={() => showOverlay(<OptionSheet {...sheetProps} />)}
    />
  );
}

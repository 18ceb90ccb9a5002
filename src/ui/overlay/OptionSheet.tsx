import type { ReactNode } from "react";

import ListGroup from "../ListGroup";
import RadioRow from "../RadioRow";
import { useOverlay } from "./OverlayProvider";
import Sheet from "./Sheet";

export interface OptionSheetProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function OptionSheet<Value>({
  title,
  values,
  selectedValue,
  getLabel,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  const { dismissOverlay } = useOverlay();

  function selectValue(value: Value): void {
    dismissOverlay();
    onChange(value);
  }

  return (
    <Sheet title={title}>
      <ListGroup>
        {values.map((value, index) => (
          <RadioRow
            key={index}
            title={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

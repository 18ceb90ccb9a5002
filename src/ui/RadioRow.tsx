import type { ReactNode } from "react";

import Icon from "./Icon";
import ListRow, { type ListRowProps } from "./ListRow";

interface Props extends Pick<ListRowProps, "title" | "description" | "onPress"> {
  isSelected: boolean;
}

export default function RadioRow({ isSelected, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <Icon name="radiobox-marked" color="primary" />
        ) : (
          <Icon name="radiobox-blank" />
        )
      }
    />
  );
}

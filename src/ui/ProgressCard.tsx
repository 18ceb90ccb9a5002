import type { ReactNode } from "react";

import Card from "./Card";
import ProgressBar from "./ProgressBar";
import Text from "./Text";

interface Props {
  label: string;
  progress: number;
}

export default function ProgressCard({ label, progress }: Props): ReactNode {
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <Text>{label}</Text>
      <ProgressBar progress={progress} />
    </Card>
  );
}

import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import Card from "./Card";
import { CARD_PADDING } from "./theme/metrics";

/** A card of rows with a divider between each two. */
export default function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { marginHorizontal: CARD_PADDING },
});

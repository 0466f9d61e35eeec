import { Children, type ReactNode } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** Rows in one card, with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

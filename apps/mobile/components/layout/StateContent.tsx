import type { ComponentProps, ReactNode } from "react";
import { StateMessage } from "@/components/ui";
import { ScrollContent } from "./ScrollContent";

/** A state message as the whole of a screen's content. It scrolls under large fonts. */
export function StateContent(
  props: ComponentProps<typeof StateMessage>,
): ReactNode {
  return (
    <ScrollContent>
      <StateMessage {...props} />
    </ScrollContent>
  );
}

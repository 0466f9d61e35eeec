export { ActionBar } from "./ActionBar";
export { contentColumn } from "./contentColumn";
export { LoadingContent } from "./LoadingContent";
export { Screen } from "./Screen";
export { ScrollContent } from "./ScrollContent";
export { StackHeader } from "./StackHeader";
export { StateContent } from "./StateContent";
export { TabHeader } from "./TabHeader";
export { getCellWidth, useContentWidth } from "./useContentWidth";

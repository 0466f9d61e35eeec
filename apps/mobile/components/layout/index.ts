export { ActionBar } from "./ActionBar";
export { contentColumn } from "./contentColumn";
export { Screen } from "./Screen";
export { ScrollContent } from "./ScrollContent";
export { StackHeader } from "./StackHeader";
export { TabHeader } from "./TabHeader";
export { getCellWidth, useContentWidth } from "./useContentWidth";

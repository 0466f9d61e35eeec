import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Path,
  Text as SvgText,
  Use,
} from "react-native-svg";
import { drawPage } from "@/sheets/drawing/drawPage";
import { PRINT_FONT_FAMILY, printColors } from "@/sheets/drawing/printStyle";
import type { Shape } from "@/sheets/drawing/shapes";
import type { Sheet } from "@/sheets/paginateSheet";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

interface PagePreviewProps {
  sheet: Sheet;
  pageIndex: number;
  width: number;
}

/** Drawing units per screen point. A printed hairline would vanish at this scale, so it is drawn at about one pixel. */
const UNITS_PER_PT = 1.5;

function renderShape(shape: Shape, index: number): ReactNode {
  switch (shape.tag) {
    case "path":
      return <Path key={index} {...shape.attributes} />;
    case "use":
      return <Use key={index} {...shape.attributes} />;
    case "circle":
      return <Circle key={index} {...shape.attributes} />;
    case "text":
      return (
        <SvgText
          key={index}
          fontFamily={PRINT_FONT_FAMILY}
          {...shape.attributes}
        >
          {shape.text}
        </SvgText>
      );
  }
}

export const PagePreview = memo(function PagePreview({
  sheet,
  pageIndex,
  width,
}: PagePreviewProps): ReactNode {
  const { colors } = useTheme();
  const { subject, paper } = sheet;
  const pointsPerMm = width / paper.sizeMm.width;
  const { definitions, shapes } = drawPage(
    sheet,
    pageIndex,
    pointsPerMm * UNITS_PER_PT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of page ${pageIndex + 1}: ${subject.hand.name}, ${subject.title}, on ${paper.name}`}
      style={[styles.page, { borderColor: colors.border }]}
    >
      <Svg
        width={width}
        height={paper.sizeMm.height * pointsPerMm}
        viewBox={`0 0 ${paper.sizeMm.width} ${paper.sizeMm.height}`}
      >
        <Defs>
          {definitions.map(({ id, d }) => (
            <Path key={id} id={id} d={d} />
          ))}
        </Defs>
        {shapes.map(renderShape)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    backgroundColor: printColors.paper,
    borderWidth: 1,
    borderRadius: spacing.xs,
  },
});

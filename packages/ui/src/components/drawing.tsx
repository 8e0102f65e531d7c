import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect, Text as SvgText } from "react-native-svg";
import { BODY_FONT_FAMILIES } from "../theme/fonts";
import { useThemeColors, type ColorToken } from "../theme/theme-colors";

interface ShapePaint {
  readonly fill?: ColorToken;
  readonly fillOpacity?: number;
  readonly stroke?: ColorToken;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
}

type ShapeGeometry =
  | {
      readonly kind: "rect";
      readonly x: number;
      readonly y: number;
      readonly width: number;
      readonly height: number;
      readonly rx?: number;
    }
  | { readonly kind: "circle"; readonly cx: number; readonly cy: number; readonly r: number }
  | { readonly kind: "path"; readonly d: string }
  | {
      readonly kind: "text";
      readonly x: number;
      readonly y: number;
      readonly text: string;
      readonly fontSize: number;
      readonly textAnchor?: "start" | "middle" | "end";
      readonly isBold?: boolean;
    };

/** An SVG element as data, with SVG's attribute names and theme colours. */
export type DrawingShape = ShapeGeometry & ShapePaint;

export interface DrawingModel {
  readonly width: number;
  readonly height: number;
  /** In painting order. */
  readonly shapes: readonly DrawingShape[];
}

interface DrawingProps extends DrawingModel {
  /** What the drawing shows, for screen readers. Omit it for a decorative drawing. */
  readonly summary?: string;
}

function Shape(shape: DrawingShape): ReactElement {
  const colors = useThemeColors();
  const { fill, stroke, fillOpacity, strokeWidth, strokeDasharray } = shape;
  const paint = {
    fill: fill ? colors[fill] : "none",
    stroke: stroke && colors[stroke],
    fillOpacity,
    strokeWidth,
    strokeDasharray,
  };

  switch (shape.kind) {
    case "rect":
      return <Rect x={shape.x} y={shape.y} width={shape.width} height={shape.height} rx={shape.rx} {...paint} />;
    case "circle":
      return <Circle cx={shape.cx} cy={shape.cy} r={shape.r} {...paint} />;
    case "path":
      return <Path d={shape.d} strokeLinejoin="round" {...paint} />;
    case "text":
      return (
        <SvgText
          x={shape.x}
          y={shape.y}
          fontSize={shape.fontSize}
          fontFamily={shape.isBold ? BODY_FONT_FAMILIES.semibold : BODY_FONT_FAMILIES.regular}
          textAnchor={shape.textAnchor}
          {...paint}
        >
          {shape.text}
        </SvgText>
      );
  }
}

export function Drawing({ width, height, shapes, summary }: DrawingProps): ReactElement {
  const isDecorative = summary === undefined;
  return (
    <View accessible={!isDecorative} role="img" aria-hidden={isDecorative} aria-label={summary}>
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

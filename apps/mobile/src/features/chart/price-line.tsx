import type { Price } from '@greenbook/domain';
import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  type SkPathBuilder,
} from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { type GraphPoint, LineGraph } from 'react-native-graph';
import { useTheme } from '../../ui/theme.ts';
import type { PriceAxis } from './axes.ts';
import type { Size } from './scrub-area.tsx';
import type { Column } from './series.ts';
import { Sketch } from './sketch.tsx';

/** The graph draws a point every two pixels, and silently drops any that falls elsewhere. */
export const COLUMN_WIDTH = 2;
/** The graph also pads itself by this much. */
const THICKNESS = 2;
/** The graph smooths each point with its neighbours, so the line reaches the latest price only if this many hold it. */
const SMOOTHED_COLUMNS = 3;

/** The graph's own x axis is in tenths of a pixel, which puts each column exactly where it will be drawn. */
function pointsOf(columns: (Column | undefined)[], axis: PriceAxis): GraphPoint[] {
  const points: GraphPoint[] = [];
  let standing: Column | undefined;
  columns.forEach((own, index) => {
    const column = index >= columns.length - SMOOTHED_COLUMNS ? own && (columns.at(-1) ?? own) : own;
    // The line cannot be broken, so it runs on level through a gap, under the gap's cover.
    standing = column ?? standing;
    if (standing) points.push({ date: new Date(index * COLUMN_WIDTH * 10 + 5), value: axis.heightOf(standing.price) });
  });
  return points;
}

function pathOf(builder: SkPathBuilder): SkPath {
  const path = builder.build();
  builder.dispose();
  return path;
}

/** A price holds until the next trade, and then jumps. The line breaks where there is no record. */
function stepsOf(columns: (Column | undefined)[], yOf: (price: Price) => number): SkPath {
  const steps = Skia.PathBuilder.Make();
  columns.forEach((column, index) => {
    if (!column) return;
    const [x, before] = [index * COLUMN_WIDTH, columns[index - 1]];
    if (before) steps.lineTo(x, yOf(before.price));
    else steps.moveTo(x, yOf(column.price));
    steps.lineTo(x, yOf(column.price));
  });
  return pathOf(steps);
}

/** The band reaches each column's highest and lowest price. */
function bandOf(columns: (Column | undefined)[], yOf: (price: Price) => number): SkPath {
  const band = Skia.PathBuilder.Make();
  columns.forEach((column, index) => {
    if (!column) return;
    // A plain step from one price to the next is the line's to draw.
    const ends = [column.price, columns[index - 1]?.price ?? column.price];
    if (column.low >= Math.min(...ends) && column.high <= Math.max(...ends)) return;
    const [top, bottom] = [yOf(column.high), yOf(column.low)];
    band.addRect({ x: index * COLUMN_WIDTH - 1, y: top, width: COLUMN_WIDTH, height: bottom - top });
  });
  return pathOf(band);
}

interface Props extends Size {
  /** Over hours a step is narrower than the line, and the graph's smoothing calms it. */
  smoothed: boolean;
  columns: (Column | undefined)[];
  axis: PriceAxis;
}

export const PriceLine = memo(function PriceLine({ columns, axis, smoothed, width, height }: Props): ReactElement {
  const { colors } = useTheme();
  const yOf = (price: Price): number => height * (1 - axis.heightOf(price));
  function draw(canvas: SkCanvas, paint: SkPaint): void {
    const [band, steps] = [bandOf(columns, yOf), stepsOf(columns, yOf)];
    paint.setColor(Skia.Color(colors.outline));
    paint.setAlphaf(0.45);
    canvas.drawPath(band, paint);
    paint.setColor(Skia.Color(colors.text));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(THICKNESS);
    if (!smoothed) canvas.drawPath(steps, paint);
    for (const path of [band, steps]) path.dispose();
  }
  return (
    <>
      <Sketch draw={draw} />
      {smoothed && (
        <LineGraph
          animated={false}
          points={pointsOf(columns, axis)}
          range={{ x: { min: new Date(0), max: new Date(width * 10) }, y: { min: 0, max: 1 } }}
          color={colors.text}
          lineThickness={THICKNESS}
          style={{
            position: 'absolute',
            left: -THICKNESS,
            top: -THICKNESS,
            width: width + 2 * THICKNESS,
            height: height + 2 * THICKNESS,
          }}
        />
      )}
    </>
  );
});

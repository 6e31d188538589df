import type { Price, Side } from '@greenbook/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesk } from '../../trading/desk.ts';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';
import { DAY_MS, type PriceAxis, timeMarks } from './axes.ts';
import type { Size } from './scrub-area.tsx';
import type { Span } from './series.ts';

export const PRICE_AXIS_WIDTH = 44;
export const TIME_AXIS_HEIGHT = 20;
const TIME_LABEL_WIDTH = 72;
const DOT = 12;

/** One of the trader's matched bets. */
export interface Fill {
  id: string;
  at: number;
  side: Side;
  price: Price;
  size: number;
}

/** Where times and prices fall in the plot. */
export interface Plot extends Size {
  window: Span;
  axis: PriceAxis;
}

const xOf = ({ window, width }: Plot, time: number): number =>
  (width * (time - window.from)) / (window.to - window.from);
const yOf = ({ axis, height }: Plot, price: Price): number => height * (1 - axis.heightOf(price));

const useStyles = makeStyles((colors) => ({
  level: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  upright: { position: 'absolute', top: 0, bottom: 0, width: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  priceLabel: { position: 'absolute', left: '100%', width: PRICE_AXIS_WIDTH, marginTop: -7, paddingLeft: space.xs + 2 },
  timeLabel: {
    position: 'absolute',
    top: '100%',
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    paddingTop: space.xs,
  },
  gap: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, paddingTop: space.xs, backgroundColor: colors.raised },
  start: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  startLabel: { position: 'absolute', top: 0, paddingHorizontal: space.xs },
  dot: { position: 'absolute', width: DOT, height: DOT, margin: -DOT / 2, borderWidth: 2, borderColor: colors.surface },
  BACK: { borderRadius: DOT / 2, backgroundColor: colors.backText },
  LAY: { backgroundColor: colors.layText, transform: [{ rotate: '45deg' }] },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.accent },
  point: { borderRadius: DOT / 2, backgroundColor: colors.accent },
}));

export function Grid({ plot, priceText }: { plot: Plot; priceText(price: Price): string }): ReactElement {
  const styles = useStyles();
  const { format } = useDesk();
  const { window, width } = plot;
  const most = Math.max(2, Math.floor(width / TIME_LABEL_WIDTH));
  const inDays = (window.to - window.from) / most > DAY_MS / 2;
  return (
    <>
      {plot.axis.marks.map((price) => (
        <View key={price} style={[styles.level, { top: yOf(plot, price) }]}>
          <Text size="micro" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.priceLabel}>
            {priceText(price)}
          </Text>
        </View>
      ))}
      {timeMarks(window, most).map((time) => (
        <Fragment key={time}>
          <View style={[styles.upright, { left: xOf(plot, time) }]} />
          <Text
            size="micro"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[styles.timeLabel, { left: xOf(plot, time) }]}
          >
            {inDays ? format.date(time) : format.time(time)}
          </Text>
        </Fragment>
      ))}
    </>
  );
}

/** Where the record starts, and where it has gaps. */
export function Coverage({ plot, start, gaps }: { plot: Plot; start: number; gaps: Span[] }): ReactElement {
  const styles = useStyles();
  const { format } = useDesk();
  const startX = xOf(plot, start);
  return (
    <>
      {gaps.map(({ from, to }) => {
        const width = xOf(plot, to) - xOf(plot, from);
        return (
          <View key={from} testID="chart-gap" style={[styles.gap, { left: xOf(plot, from), width }]}>
            {width > 64 && (
              <Text size="micro" color="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                No record
              </Text>
            )}
          </View>
        );
      })}
      {startX >= 0 && (
        <>
          <View style={[styles.start, { left: startX }]} />
          <Text
            size="micro"
            color="muted"
            maxFontSizeMultiplier={1.1}
            testID="chart-start"
            style={[styles.startLabel, startX > plot.width / 2 ? { right: plot.width - startX } : { left: startX }]}
          >
            {`Record starts ${format.when(start, plot.window.to)}`}
          </Text>
        </>
      )}
    </>
  );
}

/** A back is a circle and a lay a diamond, so that colour is not the only sign. */
export function Fills({ plot, fills }: { plot: Plot; fills: Fill[] }): ReactElement[] {
  const styles = useStyles();
  return fills.map(({ id, at, side, price }) => (
    <View
      key={id}
      testID={`chart-fill-${side}`}
      style={[styles.dot, styles[side], { left: xOf(plot, at), top: yOf(plot, price) }]}
    />
  ));
}

export function Cursor({ x }: { x: number }): ReactElement {
  return <View style={[useStyles().cursor, { left: x }]} />;
}

/** Marks the price that the readout shows. */
export function Point({ plot, x, price }: { plot: Plot; x: number; price: Price }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles.point, { left: x, top: yOf(plot, price) }]} />;
}

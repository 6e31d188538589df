import { emptyLevels, type Market, type RunnerKey } from '@greenbook/domain';
import { Skia } from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { firstBy, sumBy } from 'remeda';
import { useDesk } from '../../trading/desk.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { PRICE_AXIS_WIDTH, TIME_AXIS_HEIGHT } from './price-marks.tsx';
import { ScrubArea, UNMEASURED } from './scrub-area.tsx';
import { Sketch } from './sketch.tsx';
import { type VolumeBar, volumeBars } from './volume-bars.ts';

const BAR = { narrowest: 4, widest: 44 };
const LABEL_WIDTH = 44;

const styles = StyleSheet.create({
  readout: { paddingHorizontal: space.l, paddingVertical: space.s },
  plot: { flex: 1, marginLeft: space.l, marginRight: PRICE_AXIS_WIDTH, marginBottom: TIME_AXIS_HEIGHT + space.xs },
  label: { position: 'absolute', top: '100%', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, paddingTop: space.xs },
  scale: { position: 'absolute', left: '100%', width: PRICE_AXIS_WIDTH, paddingLeft: space.xs + 2 },
});

/** The exchange's own totals for the market's whole life, whatever range the line shows. */
export function VolumeChart({
  market,
  runner,
  gone,
}: {
  market: Market;
  runner: RunnerKey;
  gone: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { format, feed } = useDesk();
  const [size, setSize] = useState(UNMEASURED);
  const [scrub, setScrub] = useState<number>();
  const { bars, lastTraded, closed, delayed } = useBook(market.marketId, (book) => {
    const found = book?.runners.find(({ key }) => key === runner);
    const most = Math.max(1, Math.floor(size.width / BAR.narrowest));
    return {
      bars: volumeBars(found?.traded ?? emptyLevels(), most),
      lastTraded: found?.lastTraded ?? 0,
      closed: gone || book?.status === 'CLOSED',
      delayed: feed.freshness(market.marketId)?.delayed === true,
    };
  });

  const pitch = Math.min(BAR.widest, size.width / Math.max(1, bars.length));
  const tallest = firstBy(bars, [(bar) => bar.volume, 'desc']);
  const touched =
    scrub === undefined ? undefined : bars[Math.min(bars.length - 1, Math.floor((scrub * size.width) / pitch))];
  const lit = touched ?? bars.find(({ low, high }) => low <= lastTraded && lastTraded <= high);
  const labelEvery = Math.ceil(LABEL_WIDTH / pitch);

  const pricesOf = ({ low, high }: VolumeBar): string =>
    format.price(low, market.kind) + (high > low ? `–${format.price(high, market.kind)}` : '');
  const nothing = closed ? 'Cleared at settlement' : delayed ? 'Not sent with a delayed key' : 'Nothing traded yet';
  const total = `${format.volume(sumBy(bars, (bar) => bar.volume))} in all`;
  const summary = tallest ? `${total}, most at ${pricesOf(tallest)}` : nothing;

  return (
    <Stack grow>
      <Stack row gap="m" style={styles.readout}>
        <Text role="heading" size="small" strong maxFontSizeMultiplier={MOST_IN_CONTROL}>
          Volume
        </Text>
        <Stack grow>
          <Text
            size="small"
            color="muted"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_IN_CONTROL}
            testID="volume-detail"
          >
            {touched ? `${format.volume(touched.volume)} at ${pricesOf(touched)}` : summary}
          </Text>
        </Stack>
      </Stack>
      <ScrubArea
        label={`Volume by price. ${summary}.`}
        testID="volume-plot"
        style={styles.plot}
        size={size}
        onSize={setSize}
        onScrub={setScrub}
      >
        {tallest && (
          <Sketch
            draw={(canvas, paint) =>
              bars.forEach((bar, index) => {
                const height = Math.max(1, (size.height * bar.volume) / tallest.volume);
                paint.setColor(Skia.Color(bar === lit ? colors.accent : colors.outline));
                canvas.drawRect({ x: index * pitch, y: size.height - height, width: pitch * 0.8, height }, paint);
              })
            }
          />
        )}
        {tallest && (
          <Text size="micro" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.scale}>
            {format.size(tallest.volume)}
          </Text>
        )}
        {bars.map(
          ({ low }, index) =>
            index % labelEvery === 0 && (
              <Text
                key={low}
                size="micro"
                color="muted"
                align="center"
                maxFontSizeMultiplier={1.1}
                style={[styles.label, { left: (index + 0.4) * pitch }]}
              >
                {format.price(low, market.kind)}
              </Text>
            ),
        )}
      </ScrubArea>
    </Stack>
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';
import { space, TARGET } from './theme.ts';
import { TouchRegion } from './touch-region.tsx';

const styles = StyleSheet.create({
  row: { flexGrow: 0, minHeight: TARGET },
  chips: { gap: space.s, paddingHorizontal: space.s },
  longRow: { height: TARGET },
  longChips: { paddingRight: space.s },
  longChip: { paddingLeft: space.s },
});

const MOST_DRAWN = 24;

/** Draws only the chips near the view. */
function LongChipRow({ chips, selected }: { chips: ReactElement[]; selected: number }): ReactElement {
  const [first] = useState(selected);
  const list = useRef<FlashListRef<ReactElement>>(null);
  const revealed = useRef(selected);
  useEffect(() => {
    if (selected < 0 || selected === revealed.current || !list.current) return;
    revealed.current = selected;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (selected < startIndex || selected > endIndex) void list.current.scrollToIndex({ index: selected });
  }, [selected]);
  return (
    <View style={styles.longRow}>
      <FlashList
        ref={list}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.longChips}
        data={chips}
        initialScrollIndex={first > 0 ? first : undefined}
        renderItem={({ item }) => <View style={styles.longChip}>{item}</View>}
      />
    </View>
  );
}

/** Chips in one row that scrolls sideways, and brings the selected one into view. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const chips = Children.toArray(children).filter(isValidElement<{ selected?: boolean }>);
  const selected = chips.findIndex(({ props }) => props.selected);
  const list = useRef<ScrollViewInstance>(null);
  const view = useRef({ x: 0, width: 0 });
  // A browser reports a change of size, but not one of place.
  const widths = useRef(new Map<string | null, number>());

  function reveal(): void {
    if (selected < 0) return;
    const edgeAfter = (count: number): number =>
      sumBy(chips.slice(0, count), ({ key }) => space.s + (widths.current.get(key) ?? 0));
    const { x, width } = view.current;
    const nearest = Math.min(edgeAfter(selected), Math.max(x, edgeAfter(selected + 1) + space.s - width));
    if (width > 0) list.current?.scrollTo({ x: nearest, animated: false });
  }
  const onSelected = useEffectEvent(reveal);
  useEffect(() => onSelected(), [selected]);

  if (chips.length > MOST_DRAWN) return <LongChipRow chips={chips} selected={selected} />;
  return (
    <ScrollView
      ref={list}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (view.current.x = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => {
        view.current.width = nativeEvent.layout.width;
        reveal();
      }}
    >
      {chips.map((chip, index) => (
        <View
          key={chip.key}
          onLayout={({ nativeEvent }) => {
            widths.current.set(chip.key, nativeEvent.layout.width);
            reveal();
          }}
        >
          <TouchRegion showing={index}>{chip}</TouchRegion>
        </View>
      ))}
    </ScrollView>
  );
}

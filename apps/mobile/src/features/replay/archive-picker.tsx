import { type ArchiveDay, type ArchiveEntry, inMegabytes, type RecordingFile } from '@greenbook/simulator';
import { matchesText } from '@greenbook/text';
import { FlashList } from '@shopify/flash-list';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { sumBy } from 'remeda';
import type { Format } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Heading, Row, useRowStyles } from '../../ui/rows.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TARGET } from '../../ui/theme.ts';
import { TickBox } from '../../ui/tick-box.tsx';
import { useMarketNames } from './use-market-names.ts';
import type { OpenArchive } from './use-recording.ts';

interface Picking {
  picked: ReadonlySet<ArchiveEntry>;
  /** Picks them all, or if all are picked, none. */
  toggle(entries: readonly ArchiveEntry[]): void;
}

function dayName({ date }: ArchiveDay, format: Format): string {
  return date === undefined ? 'Other files' : `${format.date(parseISO(date).getTime())} ${date.slice(0, 4)}`;
}

function DayRow({ day, picked, toggle, onOpen }: Picking & { day: ArchiveDay; onOpen(): void }): ReactElement {
  const { format } = useDesk();
  const { entries, date = 'other' } = day;
  const count = entries.filter((entry) => picked.has(entry)).length;
  const all = count === entries.length;
  const total = `${format.count(entries.length)} ${entries.length === 1 ? 'market' : 'markets'}`;
  const detail =
    count > 0 && !all
      ? `${format.count(count)} of ${total} picked`
      : `${total} · ${inMegabytes(sumBy(entries, ({ size }) => size))}`;
  return (
    <Stack row style={useRowStyles().row}>
      <Tap
        role="checkbox"
        aria-checked={all}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: TARGET }}
        testID={`archive-day-${date}`}
        onPress={() => toggle(entries)}
      >
        <TickBox ticked={all} />
        <Stack grow>
          <Text>{dayName(day, format)}</Text>
          <Text size="small" color="muted">
            {detail}
          </Text>
        </Stack>
      </Tap>
      <Button
        label="Markets"
        aria-label={`Markets of ${dayName(day, format)}`}
        testID={`archive-open-${date}`}
        onPress={onOpen}
      />
    </Stack>
  );
}

function DayMarkets({
  file,
  day,
  picked,
  toggle,
  onBack,
}: Picking & { file: RecordingFile; day: ArchiveDay; onBack?: () => void }): ReactElement {
  const { format } = useDesk();
  const { markets, reading } = useMarketNames(file, day.entries);
  const [search, setSearch] = useState('');
  const titleOf = (entry: ArchiveEntry): string =>
    markets.get(entry.index)?.event.name ?? entry.path.replace(/.*\//, '');
  const shown = day.entries.filter((entry) =>
    matchesText(`${titleOf(entry)} ${markets.get(entry.index)?.name ?? ''}`, search),
  );

  function detailOf({ index }: ArchiveEntry): string {
    const market = markets.get(index);
    if (market) return `${market.name} · ${format.time(market.startTime)}`;
    return market === null || !reading ? 'No market could be read' : 'Reading…';
  }

  const allPicked = shown.length > 0 && shown.every((entry) => picked.has(entry));
  return (
    <Stack grow>
      <Stack row gap="s" pad="s">
        {onBack && <Button label="Days" testID="archive-days" onPress={onBack} />}
        <Stack grow>
          <SearchField label="Search" value={search} onChange={setSearch} testID="archive-search" />
        </Stack>
        <Button
          label={allPicked ? 'None' : 'All'}
          disabled={shown.length === 0}
          testID="archive-all"
          onPress={() => toggle(shown)}
        />
      </Stack>
      <ProgressBar
        label="Reading the markets' names"
        share={reading ? markets.size / day.entries.length : 0}
        height={2}
      />
      <FlashList
        testID="archive-markets"
        data={shown}
        extraData={[picked, markets]}
        keyExtractor={({ index }) => String(index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<Heading>{dayName(day, format)}</Heading>}
        ListEmptyComponent={<Row title={reading ? 'Nothing matches yet' : 'Nothing matches'} />}
        renderItem={({ item }) => (
          <Row
            role="checkbox"
            aria-checked={picked.has(item)}
            title={titleOf(item)}
            detail={detailOf(item)}
            testID={`archive-entry-${item.index}`}
            onPress={() => toggle([item])}
          >
            <TickBox ticked={picked.has(item)} />
          </Row>
        )}
      />
    </Stack>
  );
}

/** An archive's days, and the markets of one of them. */
export function ArchivePicker({
  archive: { file, days },
  ...picking
}: Picking & { archive: OpenArchive }): ReactElement {
  const [opened, setOpened] = useState<ArchiveDay>();
  const day = days.length === 1 ? days[0] : opened;
  if (day) return <DayMarkets file={file} day={day} onBack={opened && (() => setOpened(undefined))} {...picking} />;
  return (
    <FlashList
      testID="archive-list"
      data={days}
      extraData={picking.picked}
      keyExtractor={({ date = '' }) => date}
      ListHeaderComponent={<Heading>Pick whole days, or some of their markets</Heading>}
      renderItem={({ item }) => <DayRow day={item} onOpen={() => setOpened(item)} {...picking} />}
    />
  );
}

import { type ArchiveEntry, inMegabytes, RECORDING_LIMITS, type Recording } from '@greenbook/simulator';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { counted } from '../../state/format.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Block, Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { ArchivePicker } from './archive-picker.tsx';
import { type RecordingLoad, useRecording } from './use-recording.ts';

const MARKETS_NAMED = 8;

function Introduction(): ReactElement {
  return (
    <>
      <Heading>Trade a recording as if it were live</Heading>
      <Row
        glyph={FileArchive}
        title="Your own file"
        detail={`A Betfair historic file or a recorded market stream: plain, .gz, .bz2, .tar or .zip, up to ${inMegabytes(RECORDING_LIMITS.unpackedBytes)} unpacked. From a larger archive, such as a whole month, you pick days and markets. It stays on this device.`}
      />
      <Row
        glyph={Gauge}
        title="At your own pace"
        detail="Pause it, play it up to 50 times as fast, or jump to five minutes before the off."
      />
      <Row
        glyph={Wallet}
        title="With practice money"
        detail="Each replay has a fresh balance of its own. Its bets are forgotten when it ends."
      />
    </>
  );
}

function Progress({ name, share, unpackedBytes }: Extract<RecordingLoad, { status: 'loading' }>): ReactElement {
  return (
    <>
      <Heading>Loading</Heading>
      <Block testID="replay-loading">
        <Text numberOfLines={2}>{name}</Text>
        <ProgressBar label={`Loading ${name}`} share={share} height={4} />
        <Text size="small" color="muted">
          {unpackedBytes === undefined ? 'Listing its files' : `${inMegabytes(unpackedBytes)} unpacked`}
        </Text>
      </Block>
    </>
  );
}

function Contents({ recording: { name, markets, notes } }: { recording: Recording }): ReactElement {
  const { format } = useDesk();
  return (
    <>
      {notes.length > 0 && (
        <Stack gap="s" pad="m" testID="replay-notes">
          {notes.map((note) => (
            <Notice key={note} tone="warning" message={note} />
          ))}
        </Stack>
      )}
      <Heading>{`${counted(markets.length, 'market')} in ${name}`}</Heading>
      {markets.slice(0, MARKETS_NAMED).map(({ market }) => (
        <Row
          key={market.marketId}
          testID={`replay-market-${market.marketId}`}
          title={market.event.name}
          detail={`${market.name} · ${format.date(market.startTime)} ${format.time(market.startTime)}`}
        />
      ))}
      {markets.length > MARKETS_NAMED && <Row title={`And ${markets.length - MARKETS_NAMED} more`} />}
    </>
  );
}

/** The entries that are ticked. They outlast a load, so that one which proves too large can be thinned. */
function usePicks(): [ReadonlySet<ArchiveEntry>, (entries: readonly ArchiveEntry[]) => void, () => void] {
  const [picked, setPicked] = useState<ReadonlySet<ArchiveEntry>>(new Set());
  function toggle(entries: readonly ArchiveEntry[]): void {
    const next = new Set(picked);
    const all = entries.every((entry) => picked.has(entry));
    for (const entry of entries) {
      if (all) next.delete(entry);
      else next.add(entry);
    }
    setPicked(next);
  }
  return [picked, toggle, () => setPicked(new Set())];
}

export function ReplayScreen(): ReactElement {
  const { session } = useServices();
  const { mode, format } = useDesk();
  // The file picker sends the app to the background, and a block of .bz2 is unpacked without a break.
  const armed = useAppSelector(({ trading }) => (mode === 'live' ? trading.armed : 0));
  const { load, archive, choose, loadPicked, cancel } = useRecording();
  const [picked, toggle, clearPicks] = usePicks();
  const waiting = load.status === 'idle' || load.status === 'failed';
  const picking = waiting && archive !== undefined;
  const tooMany = picked.size > RECORDING_LIMITS.markets;

  const action = (
    label: string,
    testID: string,
    onPress: () => unknown,
    more?: Partial<ComponentProps<typeof Button>>,
  ): ReactElement => (
    <Button grow label={label} testID={testID} disabled={armed > 0} onPress={() => void onPress()} {...more} />
  );
  function chooseFile(): Promise<void> {
    clearPicks();
    return choose();
  }
  const anotherFile = action('Another file', 'replay-choose', chooseFile);
  const footer = (
    <Stack row gap="s">
      {load.status === 'loading' && action('Cancel', 'replay-cancel', cancel, { disabled: false })}
      {waiting &&
        !archive &&
        action('Choose a file', 'replay-choose', chooseFile, { glyph: FolderOpen, tone: 'primary' })}
      {picking && anotherFile}
      {picking &&
        action(
          picked.size > 0 ? `Load ${format.count(picked.size)}` : 'Load',
          'replay-load',
          () => loadPicked([...picked]),
          {
            tone: 'primary',
            disabled: armed > 0 || picked.size === 0 || tooMany,
          },
        )}
      {load.status === 'loaded' && (archive ? action('Pick others', 'replay-repick', cancel) : anotherFile)}
      {load.status === 'loaded' &&
        action('Start replay', 'replay-start', () => session.setReplay([load.recording]), { tone: 'primary' })}
    </Stack>
  );
  const notices = [
    armed > 0 && (
      <Notice
        key="armed"
        tone="warning"
        message={`You have ${counted(armed, 'automatic exit')} armed with real money, which opening a file would hold up. Close those positions first, or switch to practice.`}
        testID="replay-armed"
      />
    ),
    load.status === 'failed' && <Notice key="failed" tone="bad" message={load.message} testID="replay-error" />,
    picking && archive.incomplete && (
      <Notice
        key="cut"
        tone="warning"
        message="This archive is cut off or damaged. These are the files before that point."
      />
    ),
  ].filter(Boolean);

  return (
    <Screen
      title="Replay"
      subtitle={archive?.file.name}
      scroll={!picking}
      footer={
        <>
          {picking && tooMany && (
            <Notice
              tone="warning"
              message={`A replay holds ${format.count(RECORDING_LIMITS.markets)} markets at most. Pick fewer.`}
              testID="replay-too-many"
            />
          )}
          {footer}
        </>
      }
    >
      {notices.length > 0 && (
        <Stack gap="s" pad="m">
          {notices}
        </Stack>
      )}
      {waiting && (archive ? <ArchivePicker archive={archive} picked={picked} toggle={toggle} /> : <Introduction />)}
      {load.status === 'loading' && <Progress {...load} />}
      {load.status === 'loaded' && <Contents recording={load.recording} />}
    </Screen>
  );
}

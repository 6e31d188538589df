import { inMegabytes, RECORDING_LIMITS, type Recording } from '@greenbook/simulator';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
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
import { type RecordingLoad, useRecording } from './use-recording.ts';

const MARKETS_NAMED = 8;

function Introduction(): ReactElement {
  return (
    <>
      <Heading>Trade a recording as if it were live</Heading>
      <Row
        glyph={FileArchive}
        title="Your own file"
        detail={`A Betfair historic file or a recorded market stream: plain, .gz, .bz2, .tar or .zip, up to ${inMegabytes(RECORDING_LIMITS.unpackedBytes)} unpacked. It stays on this device.`}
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
          {`${inMegabytes(unpackedBytes)} unpacked`}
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

export function ReplayScreen(): ReactElement {
  const { session } = useServices();
  const { mode } = useDesk();
  // The file picker sends the app to the background, and a block of .bz2 is unpacked without a break.
  const armed = useAppSelector(({ trading }) => (mode === 'live' ? trading.armed : 0));
  const { load, choose, cancel } = useRecording();
  const footer =
    load.status === 'loading' ? (
      <Button label="Cancel" testID="replay-cancel" onPress={cancel} />
    ) : (
      <Stack row gap="s">
        <Button
          grow
          label={load.status === 'loaded' ? 'Another file' : 'Choose a file'}
          glyph={load.status === 'loaded' ? undefined : FolderOpen}
          tone={load.status === 'loaded' ? 'secondary' : 'primary'}
          disabled={armed > 0}
          testID="replay-choose"
          onPress={() => void choose()}
        />
        {load.status === 'loaded' && (
          <Button
            grow
            label="Start replay"
            tone="primary"
            disabled={armed > 0}
            testID="replay-start"
            onPress={() => void session.setReplay([load.recording])}
          />
        )}
      </Stack>
    );
  return (
    <Screen title="Replay" scroll footer={footer}>
      {armed > 0 && (
        <Stack pad="m">
          <Notice
            tone="warning"
            message={`You have ${counted(armed, 'automatic exit')} armed with real money, which opening a file would hold up. Close those positions first, or switch to practice.`}
            testID="replay-armed"
          />
        </Stack>
      )}
      {load.status === 'failed' && (
        <Stack pad="m">
          <Notice tone="bad" message={load.message} testID="replay-error" />
        </Stack>
      )}
      {(load.status === 'idle' || load.status === 'failed') && <Introduction />}
      {load.status === 'loading' && <Progress {...load} />}
      {load.status === 'loaded' && <Contents recording={load.recording} />}
    </Screen>
  );
}

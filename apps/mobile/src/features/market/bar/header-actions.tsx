import type { Market, RunnerId } from '@greenbook/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeviceSettings } from '../../../state/device.ts';
import { useNavigator } from '../../../state/routes.ts';
import { IconButton } from '../../../ui/button.tsx';
import { type Glyph, Icon } from '../../../ui/icon.tsx';
import { Tap, type TapProps } from '../../../ui/tap.tsx';
import { Caption } from '../caption.tsx';

type MarketView = DeviceSettings['marketView'];

interface Props {
  market: Market;
  runner: RunnerId | undefined;
  view: MarketView;
  onView(view: MarketView): void;
  onMenu(): void;
}

const VIEWS = { grid: { label: 'Grid', glyph: Grid3x3 }, ladder: { label: 'Ladder', glyph: Rows3 } };

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

function NamedButton({ label, glyph, ...tap }: TapProps & { label: string; glyph: Glyph }): ReactElement {
  return (
    <Tap style={styles.button} {...tap}>
      <Icon glyph={glyph} size={18} />
      <Caption color="muted">{label}</Caption>
    </Tap>
  );
}

export const HeaderActions = memo(function HeaderActions(props: Props): ReactElement {
  const { market, runner, view, onView, onMenu } = props;
  const navigator = useNavigator();
  const other = view === 'grid' ? 'ladder' : 'grid';
  return (
    <>
      <NamedButton {...VIEWS[other]} testID={`view-${other}`} onPress={() => onView(other)} />
      <NamedButton
        label="Chart"
        glyph={ChartLine}
        testID="open-chart"
        onPress={() => navigator.navigate('Chart', { marketId: market.marketId, runner })}
      />
      <IconButton label="More for this market" glyph={EllipsisVertical} testID="market-menu" onPress={onMenu} />
    </>
  );
});

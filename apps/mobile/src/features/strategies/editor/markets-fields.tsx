import { type Market, marketTypeName } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';
import type { ReactElement } from 'react';
import { counted } from '../../../state/format.ts';
import { ChoiceField } from '../../../trading/markets/choice-field.tsx';
import { countryName } from '../../../trading/markets/choice-names.ts';
import { Button } from '../../../ui/button.tsx';
import { Row, SwitchRow } from '../../../ui/rows.tsx';
import type { Change } from './changes.ts';

interface Props {
  markets: Strategy['markets'];
  /** The one that the trader has open. */
  market: Market | undefined;
  onChange: Change;
}

export function MarketsFields({ markets, market, onChange }: Props): ReactElement {
  const { sports, countries, marketTypes, ids } = markets;
  const others = ids.filter((id) => id !== market?.marketId);
  const field = (name: keyof Strategy['markets']) => (value: string[]) => onChange(['markets', name], value);
  return (
    <>
      {market && (
        <SwitchRow
          title={others.length > 0 ? 'This market too' : 'Only this market'}
          detail={`${market.event.name}, ${market.name}`}
          value={others.length < ids.length}
          testID="strategy-this-market"
          onChange={(on) => field('ids')(on ? [...others, market.marketId] : others)}
        />
      )}
      {others.length > 0 && (
        <Row title={`${counted(others.length, 'market')} picked by hand`}>
          <Button label="Clear" onPress={() => field('ids')(ids.filter((id) => !others.includes(id)))} />
        </Row>
      )}
      {ids.length === 0 && (
        <>
          <ChoiceField
            label="Sports"
            of="listSports"
            value={sports}
            testID="strategy-sport"
            onChange={field('sports')}
          />
          <ChoiceField
            label="Market types"
            of="listMarketTypes"
            sportIds={sports}
            nameOf={marketTypeName}
            value={marketTypes}
            testID="strategy-type"
            onChange={field('marketTypes')}
          />
          <ChoiceField
            label="Countries"
            of="listCountries"
            sportIds={sports}
            nameOf={countryName}
            value={countries}
            testID="strategy-country"
            onChange={field('countries')}
          />
        </>
      )}
    </>
  );
}

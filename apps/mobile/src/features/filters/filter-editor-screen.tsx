import { MAX_FILTERS } from '@greenbook/contract';
import { marketTypeName } from '@greenbook/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isDeepEqual, pickBy } from 'remeda';
import { newUuid } from '../../platform/ids.ts';
import { deviceChanged } from '../../state/device.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { filterDeleted, filtersSaved, selectFilters } from '../../state/synced.ts';
import { toastShown } from '../../state/toasts.ts';
import { useDesk } from '../../trading/desk.ts';
import { ChoiceField } from '../../trading/markets/choice-field.tsx';
import { countryName } from '../../trading/markets/choice-names.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { DiscardGuard } from '../../ui/discard-guard.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Block, SwitchRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { type FilterForm, filterFormSchema, formOf } from './filter-form.ts';
import { MatchCount } from './match-count.tsx';

const CHANGE = { shouldDirty: true };

export function FilterEditorScreen({ filterId }: { filterId?: string }): ReactElement {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const filters = useAppSelector(selectFilters);
  const saved = filters.find(({ id }) => id === filterId);
  const [opened] = useState(saved);
  const [finished, setFinished] = useState(false);
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: formOf(opened, format),
    mode: 'onTouched',
  });
  const form = useWatch({ control }) as FilterForm;

  // Leaving waits for a render, so that the guard knows the changes are saved.
  useEffect(() => {
    if (finished) navigator.popTo('Tabs', { screen: 'Markets', params: { filterSavedAt: Date.now() } });
  }, [finished, navigator]);

  const save = handleSubmit((fields) => {
    if (!saved && filters.length >= MAX_FILTERS) {
      return setError(
        'name',
        { message: `You have ${MAX_FILTERS} filters, which is the limit. Delete one first.` },
        { shouldFocus: true },
      );
    }
    const { id, sortOrder } = saved ?? { id: newUuid(), sortOrder: (filters.at(-1)?.sortOrder ?? -1) + 1 };
    // Another device may have changed the other fields since the form was filled.
    const edited = pickBy(fields, (value, key) => !isDeepEqual(value, opened?.[key]));
    dispatch(filtersSaved([{ ...fields, ...saved, ...edited, id, sortOrder }]));
    dispatch(deviceChanged({ filterId: id }));
    setFinished(true);
  });

  function remove(): void {
    if (!saved) return;
    dispatch(filterDeleted(saved.id));
    // A deleted id stays deleted on every device, so undoing saves a copy.
    dispatch(
      toastShown({
        tone: 'neutral',
        message: `Deleted “${saved.name}”.`,
        undo: filtersSaved([{ ...saved, id: newUuid() }]),
      }),
    );
    setFinished(true);
  }

  return (
    <Screen
      scroll
      title={filterId === undefined ? 'New filter' : 'Edit filter'}
      actions={
        saved && (
          <IconButton label="Delete this filter" glyph={Trash} color="loss" testID="filter-delete" onPress={remove} />
        )
      }
      footer={
        <>
          <MatchCount form={form} />
          <Button label="Save" tone="primary" disabled={finished} testID="filter-save" onPress={() => void save()} />
        </>
      }
    >
      <Block>
        <FormField control={control} name="name" label="Name" autoCapitalize="sentences" testID="filter-name" />
      </Block>
      <ChoiceField
        label="Sports"
        of="listSports"
        value={form.sports}
        testID="filter-sport"
        onChange={(ids) => setValue('sports', ids, CHANGE)}
      />
      <SwitchRow
        title="In play only"
        value={form.inPlayOnly}
        testID="filter-in-play"
        onChange={(on) => setValue('inPlayOnly', on, CHANGE)}
      />
      <ChoiceField
        label="Market types"
        of="listMarketTypes"
        sportIds={form.sports}
        nameOf={marketTypeName}
        value={form.marketTypes}
        testID="filter-type"
        onChange={(ids) => setValue('marketTypes', ids, CHANGE)}
      />
      <ChoiceField
        label="Countries"
        of="listCountries"
        sportIds={form.sports}
        nameOf={countryName}
        value={form.countries}
        testID="filter-country"
        onChange={(ids) => setValue('countries', ids, CHANGE)}
      />
      <Block>
        <FormField
          control={control}
          name="startWithinHours"
          label="Starts within (hours, 1 to 72)"
          placeholder="Any time"
          inputMode="numeric"
          testID="filter-hours"
        />
        <FormField
          control={control}
          name="minMatched"
          label={`Minimum matched (${format.symbol})`}
          placeholder="Any amount"
          inputMode="decimal"
          testID="filter-min-matched"
        />
      </Block>
      <DiscardGuard unsaved={formState.isDirty && !finished} />
    </Screen>
  );
}

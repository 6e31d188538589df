import type { Market } from '@greenbook/domain';
import { tick } from '../../../platform/haptics';
import { deviceChanged } from '../../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';

export function useChooseTactic({ sportId }: Market): (id: string) => void {
  const dispatch = useAppDispatch();
  const bySport = useAppSelector(({ device }) => device.tacticBySport);
  return (id) => {
    dispatch(deviceChanged({ tacticBySport: { ...bySport, [sportId]: id } }));
    tick();
  };
}

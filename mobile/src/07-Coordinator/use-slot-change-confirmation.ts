import { formatLocalDateTime, type SeriesScope, type Slot, SLOT_ROUTES } from '@lucerna/contract';

import { useStoreDispatch } from '../store/store-hooks';
import { formatCount } from '../utilities/text';
import { useShowSheet } from '../widgets/sheet-context';

interface SlotChange {
  slot: Slot;
  verb: 'Change' | 'Cancel';
  consequence: string;
  applyChange: (scope: SeriesScope) => Promise<void>;
}

function formatAudience(volunteerCount: number): string {
  return volunteerCount > 0
    ? `${formatCount(volunteerCount, 'volunteer')} will be told`
    : 'nobody is assigned';
}

/** Returns a function that states what a change affects, then applies it to one slot or the rest of its series. */
export function useSlotChangeConfirmation(): (change: SlotChange) => Promise<void> {
  const dispatch = useStoreDispatch();
  const showSheet = useShowSheet();

  return async ({ slot, verb, consequence, applyChange }) => {
    const fetchImpact = (scope: SeriesScope): Promise<{ slotCount: number; volunteerCount: number }> =>
      dispatch((_dispatch, _getState, apiClient) =>
        apiClient.sendRequest(SLOT_ROUTES.getSlotImpact, { params: { id: slot.id }, query: { scope } }),
      );
    const [singleImpact, seriesImpact] = await Promise.all([fetchImpact('one'), fetchImpact('following')]);

    const lines = [consequence, `This slot: ${formatAudience(singleImpact.volunteerCount)}.`];
    const buttons = [{ label: `${verb} this slot`, onPress: () => applyChange('one') }];
    if (seriesImpact.slotCount > 1) {
      lines.push(
        `This and following (${seriesImpact.slotCount} slots): ${formatAudience(seriesImpact.volunteerCount)}.`,
      );
      buttons.push({ label: `${verb} this and following`, onPress: () => applyChange('following') });
    }
    showSheet({
      title: `${verb} ${slot.title}?`,
      subtitle: formatLocalDateTime(slot.localStartsAt),
      message: lines.join('\n\n'),
      buttons,
    });
  };
}

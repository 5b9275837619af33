import { SLOT_ROUTES } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';

import { usePagedResource } from '../store/use-resource';
import { formatUpcomingPeriod } from '../utilities/dates';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useParishToday } from '../utilities/use-current-time';
import { SectionedList } from '../widgets/SectionedList';
import { Chip, ChipRow, ChoiceChips } from '../widgets/selectors';
import { OpenSlotCard } from './serve-widgets';

export const OpenPositionList = ({ parishId }: { parishId: string }): ReactElement => {
  const navigation = useAppNavigation();
  const today = useParishToday();
  const [ministryId, setMinistryId] = useState<string | null>(null);
  const [includesFull, setIncludesFull] = useState(false);
  const query = {
    open: '1',
    parishId,
    ministryId: ministryId ?? undefined,
    includeFull: includesFull ? '1' : undefined,
  };
  const slots = usePagedResource(SLOT_ROUTES.listSlots, { query }, { keepsPreviousData: true });
  const ministryOptions = slots.data?.ministries.map(({ id, name }) => ({ value: id, label: name })) ?? [];

  return (
    <SectionedList
      resource={slots}
      getItemKey={({ id }) => id}
      getSectionTitle={({ localStartsAt }) => formatUpcomingPeriod(localStartsAt, today)}
      renderItem={(slot) => <OpenSlotCard slot={slot} />}
      header={
        <ChipRow>
          {(ministryOptions.length > 1 || ministryId !== null) && (
            <ChoiceChips
              options={[{ value: null, label: 'All' }, ...ministryOptions]}
              value={ministryId}
              onChange={setMinistryId}
            />
          )}
          {ministryOptions.length > 0 && (
            <Chip
              label="Show full"
              isSelected={includesFull}
              onPress={() => setIncludesFull(!includesFull)}
            />
          )}
        </ChipRow>
      }
      emptyState={{
        title: 'No open positions right now',
        message:
          ministryOptions.length > 0
            ? 'New ones from your ministries will appear here.'
            : 'Join a ministry to see where you can serve.',
        action: { label: 'Browse ministries', onPress: () => navigation.navigate('Ministries') },
      }}
    />
  );
};

import { formatLocalInterval, type Slot, SLOT_ROUTES } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';

import { useMembership } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { getMonth } from '../utilities/dates';
import { pickChangedFields } from '../utilities/pick-changed-fields';
import { formatCount } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { FormScreen } from '../widgets/form/FormScreen';
import { convertScheduleValues } from '../widgets/form/schedule-fields';
import { showToast } from '../widgets/toasts';
import { createNextSlotValues, createSlotFields, createSlotValues, NEW_SLOT_FIELDS } from './slot-fields';
import { useSlotChangeConfirmation } from './use-slot-change-confirmation';

const NewSlotForm = ({
  parishId,
  ministryId,
  initialDate,
}: {
  parishId: string;
  ministryId: string;
  initialDate: string;
}): ReactElement => {
  const navigation = useAppNavigation();
  const sendWrite = useSendWrite();
  const { parish } = useMembership(parishId);
  const [form, setForm] = useState({ index: 0, defaultValues: createSlotValues(initialDate) });

  return (
    <FormScreen
      key={form.index}
      title="New slot"
      fields={[...createSlotFields(parish), ...NEW_SLOT_FIELDS]}
      defaultValues={form.defaultValues}
      schema={SLOT_ROUTES.createSlots.body}
      convertValues={convertScheduleValues}
      submitLabel="Save"
      onSubmit={async (body, { values, idempotencyKey, closeForm }) => {
        const { items } = await sendWrite(
          SLOT_ROUTES.createSlots,
          { params: { id: ministryId }, body },
          { idempotencyKey },
        );
        if (values.addsAnother)
          setForm({ index: form.index + 1, defaultValues: createNextSlotValues(values) });
        else
          closeForm(() =>
            navigation.popTo('Coordinator', { ministryId, month: getMonth(body.localStartsAt) }),
          );
        showToast(`${body.title}: ${formatCount(items.length, 'slot')} added`);
      }}
    />
  );
};

const ExistingSlotForm = ({ slot }: { slot: Slot }): ReactElement => {
  const sendWrite = useSendWrite();
  const confirmSlotChange = useSlotChangeConfirmation();
  const { parish } = useMembership(slot.parishId);

  return (
    <FormScreen
      title="Edit slot"
      fields={createSlotFields(parish)}
      defaultValues={createSlotValues(slot)}
      schema={SLOT_ROUTES.updateSlot.body}
      convertValues={convertScheduleValues}
      submitLabel="Save"
      onSubmit={async (formBody, { closeForm }) => {
        const body = pickChangedFields(formBody, slot);
        if (Object.keys(body).length === 0) {
          closeForm();
          return;
        }
        await confirmSlotChange({
          slot,
          verb: 'Change',
          consequence:
            (body.localStartsAt ?? body.localEndsAt)
              ? `New time: ${formatLocalInterval({ ...slot, ...body })}. Volunteers keep their places, and their reminders follow it.`
              : 'Volunteers keep their places.',
          applyChange: async (scope) => {
            await sendWrite(SLOT_ROUTES.updateSlot, { params: { id: slot.id }, query: { scope }, body });
            closeForm();
            showToast('Changes saved');
          },
        });
      }}
    />
  );
};

export const SlotFormScreen = ({ route: { params } }: StackScreenProps<'SlotForm'>): ReactElement =>
  'slot' in params ? <ExistingSlotForm slot={params.slot} /> : <NewSlotForm {...params} />;

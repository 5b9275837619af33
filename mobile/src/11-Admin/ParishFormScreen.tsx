import { PARISH_ROUTES, parishProfileSchema } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import { FormScreen } from '../widgets/form/FormScreen';
import { showToast } from '../widgets/toasts';
import { TimeZonePicker } from './admin-pickers';
import { useFormMembership } from './use-form-membership';

const PARISH_FIELDS: FieldDescriptor<Record<'name' | 'city' | 'timeZone' | 'lat' | 'lng', string>>[] = [
  { name: 'name', label: 'Name', type: 'text' },
  { name: 'city', label: 'City', type: 'text' },
  {
    name: 'timeZone',
    label: 'Time zone',
    type: 'custom',
    hint: 'If you change it, future slots and events keep their clock times.',
    renderControl: (props) => <TimeZonePicker {...props} />,
  },
  {
    name: 'lat',
    label: 'Latitude (optional)',
    type: 'coordinate',
    hint: 'For “Near me”. For example, 42.335',
  },
  { name: 'lng', label: 'Longitude (optional)', type: 'coordinate', hint: 'For example, -71.035' },
];

/** Accepts a decimal comma and a typographic minus sign. */
function parseCoordinate(text: string): number | null {
  return text.trim() ? Number(text.replace(',', '.').replace(/[\u2212\u2013]/, '-')) : null;
}

export const ParishFormScreen = (): ReactElement => {
  const sendWrite = useSendWrite();
  const { id, name, city, timeZone, lat, lng } = useFormMembership().parish;

  return (
    <FormScreen
      title="Parish profile"
      fields={PARISH_FIELDS}
      defaultValues={{ name, city, timeZone, lat: String(lat ?? ''), lng: String(lng ?? '') }}
      schema={parishProfileSchema}
      convertValues={(values) => ({
        ...values,
        lat: parseCoordinate(values.lat),
        lng: parseCoordinate(values.lng),
      })}
      submitLabel="Save"
      onSubmit={async (body, { closeForm }) => {
        await sendWrite(PARISH_ROUTES.updateParish, { params: { id }, body });
        closeForm();
        showToast('Parish profile saved');
      }}
    />
  );
};

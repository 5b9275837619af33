import { NOTICE_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import { FormScreen } from '../widgets/form/FormScreen';
import { showToast } from '../widgets/toasts';

const DEFAULT_VALUES = { title: '', body: '', sendPush: true };

const NOTICE_FIELDS: FieldDescriptor<typeof DEFAULT_VALUES>[] = [
  { name: 'title', label: 'Title', type: 'text' },
  { name: 'body', label: 'Message', type: 'multiline' },
  {
    name: 'sendPush',
    label: 'Send a notification',
    type: 'switch',
    hint: 'The notice reaches their inbox either way.',
  },
];

export const NoticeFormScreen = ({ route }: StackScreenProps<'NoticeForm'>): ReactElement => {
  const sendWrite = useSendWrite();

  return (
    <FormScreen
      title="New notice"
      introduction={`Every member of the ${route.params.ministryId ? 'ministry' : 'parish'} will receive it.`}
      fields={NOTICE_FIELDS}
      defaultValues={DEFAULT_VALUES}
      schema={NOTICE_ROUTES.postNotice.body}
      convertValues={(values) => ({ ...values, ...route.params })}
      submitLabel="Post notice"
      onSubmit={async (body, { idempotencyKey, closeForm }) => {
        await sendWrite(NOTICE_ROUTES.postNotice, { body }, { idempotencyKey });
        closeForm();
        showToast('Notice posted');
      }}
    />
  );
};

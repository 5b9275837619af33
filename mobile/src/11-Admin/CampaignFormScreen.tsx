import { type Campaign, CAMPAIGN_ROUTES } from '@lucerna/contract';
import type { ReactElement } from 'react';

import { useSendWrite } from '../store/use-send-write';
import type { StackScreenProps } from '../types/routes';
import { pickChangedFields } from '../utilities/pick-changed-fields';
import { useParishToday } from '../utilities/use-current-time';
import type { FieldDescriptor } from '../widgets/form/field-descriptor';
import { FormScreen } from '../widgets/form/FormScreen';
import { type CampaignCoordinator, CampaignCoordinatorPicker, CampaignImagePicker } from './admin-pickers';
import { useFormMembership } from './use-form-membership';

type CampaignValues = Pick<
  Campaign,
  'title' | 'goalText' | 'description' | 'imageKey' | 'startsOn' | 'active'
> & { endsOn: string; coordinator: CampaignCoordinator | null };

function createCampaignFields(parishId: string): FieldDescriptor<CampaignValues>[] {
  return [
    {
      name: 'imageKey',
      label: 'Image (optional)',
      type: 'custom',
      renderControl: (props) => <CampaignImagePicker {...props} />,
    },
    { name: 'title', label: 'Title', type: 'text' },
    { name: 'goalText', label: 'Goal (optional)', type: 'text', hint: 'For example, 500 bags of groceries.' },
    { name: 'description', label: 'Description (optional)', type: 'multiline' },
    { name: 'startsOn', label: 'Starts on', type: 'date' },
    { name: 'endsOn', label: 'Ends on (optional)', type: 'date', isClearable: true },
    {
      name: 'coordinator',
      errorName: 'coordinatorId',
      label: 'Coordinator',
      type: 'custom',
      hint: 'Receives the offers to help, with contact details.',
      renderControl: (props) => <CampaignCoordinatorPicker parishId={parishId} {...props} />,
    },
    { name: 'active', label: 'Visible to parishioners', type: 'switch' },
  ];
}

export const CampaignFormScreen = ({ route }: StackScreenProps<'CampaignForm'>): ReactElement => {
  const { campaign } = route.params;
  const sendWrite = useSendWrite();
  const today = useParishToday();
  const { parishId } = useFormMembership(campaign?.parishId);
  const {
    title = '',
    goalText = '',
    description = '',
    imageKey = null,
    startsOn = today,
    active = true,
  } = campaign ?? {};
  const coordinator = campaign?.coordinatorId
    ? { id: campaign.coordinatorId, name: campaign.coordinatorName }
    : null;

  return (
    <FormScreen
      title={campaign ? 'Edit campaign' : 'New campaign'}
      fields={createCampaignFields(parishId)}
      defaultValues={{
        title,
        goalText,
        description,
        imageKey,
        startsOn,
        active,
        coordinator,
        endsOn: campaign?.endsOn ?? '',
      }}
      schema={CAMPAIGN_ROUTES.createCampaign.body}
      convertValues={(values) => ({
        ...values,
        endsOn: values.endsOn || null,
        coordinatorId: values.coordinator?.id ?? null,
      })}
      submitLabel="Save"
      onSubmit={async (body, { idempotencyKey, closeForm }) => {
        if (campaign)
          await sendWrite(CAMPAIGN_ROUTES.updateCampaign, {
            params: { id: campaign.id },
            body: pickChangedFields(body, campaign),
          });
        else
          await sendWrite(
            CAMPAIGN_ROUTES.createCampaign,
            { params: { id: parishId }, body },
            { idempotencyKey },
          );
        closeForm();
      }}
    />
  );
};

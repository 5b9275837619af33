import { MEDIA_ROUTES, PARISH_ROUTES } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CampaignImage } from '../10-Campaigns/campaign-widgets';
import { useDeviceServices } from '../services/services-context';
import { useResource } from '../store/use-resource';
import { useSendWrite } from '../store/use-send-write';
import { layoutStyles } from '../theme';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import type { CustomControlProps } from '../widgets/form/field-descriptor';
import { MAX_PICKER_RESULTS, SearchPicker } from '../widgets/form/SearchPicker';
import type { ActionRowProps } from '../widgets/rows';

const NO_COORDINATOR_LABEL = 'The parish administrators';

export interface CampaignCoordinator {
  id: string;
  name: string | null;
}

function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export const TimeZonePicker = ({
  label,
  values,
  onChange,
}: CustomControlProps<{ timeZone: string }>): ReactElement => {
  const [searchText, setSearchText] = useState('');
  const timeZones = useResource(PARISH_ROUTES.listTimeZones, {});
  // Zone names are ASCII, so accents are dropped from the search.
  const terms = searchText
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .split(/[\s_/,]+/);
  const matches =
    timeZones.data?.items.filter((name) => terms.every((term) => name.toLowerCase().includes(term))) ?? [];
  const results = matches.slice(0, MAX_PICKER_RESULTS).map((name): ActionRowProps => ({
    icon: 'globe-outline',
    label: formatTimeZone(name),
    onPress: () => onChange(name),
  }));

  return (
    <SearchPicker
      label={label}
      valueText={formatTimeZone(values.timeZone)}
      resource={timeZones}
      results={results}
      onSearch={setSearchText}
    />
  );
};

export const CampaignCoordinatorPicker = ({
  parishId,
  label,
  values,
  onChange,
}: CustomControlProps<{ coordinator: CampaignCoordinator | null }> & { parishId: string }): ReactElement => {
  const [searchText, setSearchText] = useState('');
  const members = useResource(PARISH_ROUTES.listParishMembers, {
    params: { id: parishId },
    query: { q: searchText, limit: MAX_PICKER_RESULTS },
  });
  const results: ActionRowProps[] = [
    ...(members.data?.items ?? []).map(({ userId, displayName, email }): ActionRowProps => ({
      icon: 'person-outline',
      label: displayName,
      detail: email,
      onPress: () => onChange({ id: userId, name: displayName }),
    })),
    { icon: 'business-outline', label: NO_COORDINATOR_LABEL, onPress: () => onChange(null) },
  ];

  return (
    <SearchPicker
      label={label}
      valueText={values.coordinator?.name ?? NO_COORDINATOR_LABEL}
      resource={members}
      results={results}
      onSearch={setSearchText}
    />
  );
};

export const CampaignImagePicker = ({
  label,
  values: { imageKey },
  onChange,
  trackRequest,
}: CustomControlProps<{ imageKey: string | null }>): ReactElement => {
  const { imagePicker } = useDeviceServices();
  const sendWrite = useSendWrite();

  const uploadImage = async (): Promise<void> => {
    // Each platform's FormData accepts the kind of file that its own picker returns.
    const file = (await imagePicker.pickImage()) as Blob | null;
    if (!file) return;
    const formData = new FormData();
    formData.append('file', file);
    await trackRequest(
      sendWrite(MEDIA_ROUTES.uploadMedia, {}, { formData }).then(({ key }) => onChange(key)),
    );
  };

  return (
    <View style={layoutStyles.stack}>
      <AppText variant="detail">{label}</AppText>
      {imageKey !== null && <CampaignImage imageKey={imageKey} />}
      <View style={layoutStyles.wrappingRow}>
        <Button
          variant="outline"
          icon="image-outline"
          label="Choose image"
          isFlexible
          onPress={uploadImage}
        />
        {imageKey !== null && (
          <Button variant="link" label="Remove image" isFlexible onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
};

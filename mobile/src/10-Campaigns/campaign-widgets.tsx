import { type Campaign, formatLocalDate, formatRoutePath, MEDIA_ROUTES } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../services/services-context';
import { colors, radii } from '../theme';
import { AppText } from '../widgets/AppText';
import { StatusBadge } from '../widgets/badges';
import { Icon } from '../widgets/Icon';

/** Shows a placeholder while the image loads, and if it is missing or fails. */
export const CampaignImage = ({ imageKey }: { imageKey: string | null }): ReactElement => {
  const { apiBaseUrl } = useDeviceServices();
  const [failedKey, setFailedKey] = useState<string | null>(null);

  return (
    <View aria-hidden testID="image-placeholder" style={styles.imageFrame}>
      <Icon name="heart-outline" size={56} />
      {imageKey !== null && imageKey !== failedKey && (
        <Image
          source={{ uri: apiBaseUrl + formatRoutePath(MEDIA_ROUTES.getMedia, { key: imageKey }) }}
          onError={() => setFailedKey(imageKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

export const CampaignSummary = ({ campaign }: { campaign: Campaign }): ReactElement => {
  const { imageKey, title, goalText, startsOn, endsOn, active, isOpen, isInterested } = campaign;
  const formatDate = (date: string): string => formatLocalDate(date, 'MMM d, yyyy');

  return (
    <>
      <CampaignImage imageKey={imageKey} />
      <View>
        <AppText variant="title">{title}</AppText>
        <AppText>{goalText}</AppText>
        <AppText variant="detail">
          {endsOn ? `${formatDate(startsOn)} – ${formatDate(endsOn)}` : `From ${formatDate(startsOn)}`}
        </AppText>
      </View>
      {!isOpen && <StatusBadge label={active ? 'Ended' : 'Hidden from parishioners'} color="detail" />}
      {isInterested && <StatusBadge label="You offered to help" color="success" icon="checkmark" />}
    </>
  );
};

const styles = StyleSheet.create({
  imageFrame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.avatar,
  },
});

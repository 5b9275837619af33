import { formatLocalDateTime, isOccupyingStatus, ROSTERED_STATUSES, SLOT_ROUTES } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useResource } from '../store/use-resource';
import { colors, radii } from '../theme';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { useIsAppActive } from '../utilities/use-is-app-active';
import { AppText } from '../widgets/AppText';
import { LiveText } from '../widgets/LiveText';
import { ResourcePlaceholder, ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { AssigneeRow } from './AssigneeRow';
import { countAssignees } from './staffing';

const ARRIVAL_POLLING_INTERVAL_MS = 3000;
/** The code has 33 modules, and the QR standard requires a quiet zone of 4 on each side. */
const CODE_WIDTH_FRACTION = 33 / 41;

const FullWidthCode = ({ payload }: { payload: string }): ReactElement => {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label="Check-in code"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.quietZone}
    >
      {width > 0 && <QRCode value={payload} size={Math.floor(width * CODE_WIDTH_FRACTION)} />}
    </View>
  );
};

export const CheckinCodeScreen = ({ route }: StackScreenProps<'CheckinCode'>): ReactElement => {
  const params = { id: route.params.slotId };
  const code = useResource(SLOT_ROUTES.getSlotQrCode, { params });
  const slotResource = useResource(
    SLOT_ROUTES.getSlot,
    { params },
    { pollingIntervalMs: useIsAppActive() ? ARRIVAL_POLLING_INTERVAL_MS : 0 },
  );
  const slot = slotResource.data;

  return (
    <Screen title="Check-in code">
      <ScrollContent resource={slotResource}>
        {code.data && slot ? (
          <>
            <FullWidthCode payload={code.data.payload} />
            <View>
              <AppText variant="title" isCentered>
                {slot.title}
              </AppText>
              <AppText isCentered>
                {joinDetails(formatLocalDateTime(slot.localStartsAt), slot.ministryName)}
              </AppText>
            </View>
            <AppText color="detail" isCentered>
              Volunteers tap Check in under My roster, then scan this code.
            </AppText>
            <LiveText
              role="heading"
              variant="title"
              color="accent"
              isCentered
            >{`${countAssignees(slot, ['checked_in'])} of ${countAssignees(slot, ROSTERED_STATUSES)} arrived`}</LiveText>
            <View>
              {slot.assignments
                .filter(({ status }) => isOccupyingStatus(status))
                .map((assignee) => (
                  <AssigneeRow key={assignee.id} assignee={assignee} slot={slot} />
                ))}
            </View>
          </>
        ) : (
          <ResourcePlaceholder resource={code.data ? slotResource : code} />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  quietZone: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});

import { type ASSIGNMENT_ROUTES, getErrorMessage, type RouteResponse } from '@lucerna/contract';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { EarnedMilestoneCard } from '../05-Milestones/milestone-widgets';
import { joinDetails } from '../utilities/text';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { Icon } from '../widgets/Icon';
import { ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import { formatCheckinTime } from './assignment-text';

export type CheckinResponse = RouteResponse<typeof ASSIGNMENT_ROUTES.checkIn>;

export const OFFLINE_CHECKIN_MESSAGE = 'Connect to check in';
export const CAMERA_ERROR_MESSAGE = 'The camera didn’t start';

const FAILURE_ADVICE: Record<string, string> = {
  [getErrorMessage('invalidCode')]:
    'This is not the code for a slot on your roster. Ask your coordinator to show the right one.',
  [getErrorMessage('alreadyCheckedIn')]:
    'Your coordinator knows that you are here. There is nothing more to do.',
  [getErrorMessage('awaitingConfirmation')]: 'Confirm it under Pending, then scan again.',
  [getErrorMessage('awaitingApproval')]: 'Ask your coordinator to approve it, then scan again.',
  [getErrorMessage('checkinTooEarly')]: 'This is the right code. Scan it again closer to the time.',
  [getErrorMessage('checkinTooLate')]: 'Your coordinator can still record that you came.',
  [OFFLINE_CHECKIN_MESSAGE]: 'Try again where you have a signal, or tell your coordinator that you came.',
  [CAMERA_ERROR_MESSAGE]: 'Close other apps that use the camera, then try again.',
};

interface ResultLayoutProps {
  isCheckedIn: boolean;
  title: string;
  message: string | undefined;
  detail?: string;
  children?: ReactNode;
  onRetry?: () => void;
}

const ResultLayout = ({
  isCheckedIn,
  title,
  message,
  detail,
  children,
  onRetry,
}: ResultLayoutProps): ReactElement => {
  const navigation = useAppNavigation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const footer = (
    <>
      {onRetry && (
        <Button variant={isCheckedIn ? 'outline' : 'primary'} label="Scan again" onPress={onRetry} />
      )}
      <Button
        variant={isCheckedIn ? 'primary' : 'outline'}
        label={isCheckedIn ? 'Done' : 'Close'}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={null} footer={footer}>
      <ScrollContent>
        <View style={styles.content}>
          <View style={styles.summary}>
            <Icon
              name={isCheckedIn ? 'checkmark-circle' : 'alert-circle'}
              size={120}
              color={isCheckedIn ? 'success' : 'warning'}
            />
            <AppText role="heading" variant={isCheckedIn ? 'heading' : 'subheading'} isCentered>
              {title}
            </AppText>
            <AppText isCentered>{message}</AppText>
            <AppText variant="detail" isCentered>
              {detail}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollContent>
    </Screen>
  );
};

export const CheckinSuccess = ({ response }: { response: CheckinResponse }): ReactElement => (
  <ResultLayout
    isCheckedIn
    title="You’re checked in"
    message={joinDetails(response.slot.title, response.slot.ministryName)}
    detail={joinDetails(formatCheckinTime(response), response.slot.communityName)}
  >
    {response.earnedMilestones.map(({ id, title }) => (
      <EarnedMilestoneCard
        key={id}
        caption="A new point of light"
        title={title}
        detail="Thank you for being here."
      />
    ))}
  </ResultLayout>
);

export const CheckinFailure = ({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement => (
  <ResultLayout
    isCheckedIn={message === getErrorMessage('alreadyCheckedIn')}
    title={message}
    message={FAILURE_ADVICE[message]}
    onRetry={onRetry}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingVertical: 24 },
  summary: { alignItems: 'center', gap: 6, marginBottom: 32 },
});

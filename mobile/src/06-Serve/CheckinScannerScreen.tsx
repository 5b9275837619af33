import { ASSIGNMENT_ROUTES, getErrorMessage, parseCheckinCode } from '@lucerna/contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../services/services-context';
import { usePermission } from '../services/use-permission';
import { getRequestFailure } from '../store/request-error';
import { useIsOnline } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import { colors, radii } from '../theme';
import { useIsAppActive } from '../utilities/use-is-app-active';
import { AppText } from '../widgets/AppText';
import { EmptyState } from '../widgets/EmptyState';
import { LoadingIndicator, ScrollContent } from '../widgets/resource-views';
import { Screen } from '../widgets/Screen';
import {
  CAMERA_ERROR_MESSAGE,
  CheckinFailure,
  type CheckinResponse,
  CheckinSuccess,
  OFFLINE_CHECKIN_MESSAGE,
} from './checkin-results';

type ScanState =
  | { phase: 'scanning' | 'submitting' }
  | { phase: 'succeeded'; response: CheckinResponse }
  | { phase: 'failed'; message: string };

export const CheckinScannerScreen = (): ReactElement => {
  const { cameraPermission, QrScanner } = useDeviceServices();
  const { status: permissionStatus, requestAccess } = usePermission(cameraPermission);
  const sendWrite = useSendWrite();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<ScanState>({ phase: 'scanning' });
  // The camera reports a code on every frame, before the state has changed.
  const hasScanned = useRef(false);

  const submitCode = async (payload: string): Promise<ScanState> => {
    const body = parseCheckinCode(payload);
    if (!body) return { phase: 'failed', message: getErrorMessage('invalidCode') };
    try {
      return { phase: 'succeeded', response: await sendWrite(ASSIGNMENT_ROUTES.checkIn, { body }) };
    } catch (error) {
      const { status, message } = getRequestFailure(error);
      return {
        phase: 'failed',
        message: status === 'offline' || status === 'unreachable' ? OFFLINE_CHECKIN_MESSAGE : message,
      };
    }
  };

  const handleScan = (payload: string): void => {
    if (hasScanned.current) return;
    hasScanned.current = true;
    setState({ phase: 'submitting' });
    void submitCode(payload).then(setState);
  };

  const restartScanner = (): void => {
    hasScanned.current = false;
    setState({ phase: 'scanning' });
  };

  useEffect(() => {
    if (permissionStatus === 'undetermined') void requestAccess();
  }, [permissionStatus, requestAccess]);

  if (state.phase === 'succeeded') return <CheckinSuccess response={state.response} />;
  if (state.phase === 'failed') return <CheckinFailure message={state.message} onRetry={restartScanner} />;

  const renderScanner = (): ReactElement => {
    if (state.phase === 'submitting' || permissionStatus === null) return <LoadingIndicator />;
    if (permissionStatus !== 'granted') {
      return (
        <EmptyState
          icon="camera-outline"
          title="Lucerna needs the camera"
          message="Checking in means scanning your coordinator’s code. Open your phone’s Settings, choose Lucerna and turn on Camera."
          action={{
            label: permissionStatus === 'blocked' ? 'Open Settings' : 'Allow the camera',
            onPress: requestAccess,
          }}
        />
      );
    }
    if (!isOnline)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={OFFLINE_CHECKIN_MESSAGE}
          message="The scanner opens as soon as you have a signal. If there is none here, tell your coordinator that you came."
        />
      );
    return (
      <>
        <AppText variant="input" isCentered>
          Point the camera at your coordinator’s code.
        </AppText>
        <View style={styles.viewfinder}>
          <QrScanner
            isActive={isFocused && isAppActive}
            onCodeScanned={handleScan}
            onCameraError={() => setState({ phase: 'failed', message: CAMERA_ERROR_MESSAGE })}
          />
        </View>
        <AppText color="detail" isCentered>
          It scans by itself. There is nothing to press.
        </AppText>
      </>
    );
  };

  return (
    <Screen title="Check in">
      <ScrollContent>{renderScanner()}</ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    marginVertical: 8,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.avatar,
    backgroundColor: colors.sheet,
  },
});

import { type Parish, PARISH_ROUTES } from '@lucerna/contract';

import { reloadUser } from '../store/session-thunks';
import { useStoreDispatch } from '../store/store-hooks';
import { useSendWrite } from '../store/use-send-write';
import { useShowSheet } from '../widgets/sheet-context';
import { showToast } from '../widgets/toasts';

/** Returns a function that asks for confirmation, then leaves the parish. */
export function useLeaveParish(): (parish: Parish) => void {
  const dispatch = useStoreDispatch();
  const sendWrite = useSendWrite();
  const showSheet = useShowSheet();

  return ({ id, name }) => {
    const leaveParish = async (): Promise<void> => {
      await sendWrite(PARISH_ROUTES.leaveParish, { params: { id } });
      await dispatch(reloadUser());
      showToast(`You left ${name}`);
    };
    showSheet({
      title: `Leave ${name}?`,
      message:
        'You will leave its ministries, and your future assignments will be declined. Your past service is kept.',
      buttons: [{ label: 'Leave parish', onPress: leaveParish }],
    });
  };
}

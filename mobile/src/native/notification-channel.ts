import { AndroidImportance, type AndroidChannel } from 'react-native-notify-kit';

/** Android shows `name` in the system settings, and ignores later changes to `importance` and `sound`. */
export const NOTIFICATION_CHANNEL: AndroidChannel = {
  id: 'reminders-and-notices',
  name: 'Reminders and notices',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

import { useDeviceServices } from '../services/services-context';
import { formatEmail } from '../utilities/text';
import type { IconName } from './Icon';
import type { ActionRowProps } from './rows';
import { showToast } from './toasts';

interface ContactDetails {
  phone: string | null;
  email?: string;
}

/** Returns a function that lists the menu items for calling, texting or emailing a person. */
export function useContactItems(): (contact: ContactDetails) => ActionRowProps[] {
  const { linkHandler } = useDeviceServices();

  const createItem = (icon: IconName, label: string, detail: string, url: string): ActionRowProps => ({
    icon,
    label,
    detail,
    onPress: () =>
      linkHandler.openExternalUrl(url).catch(() => showToast('This device has no app for that', 'error')),
  });

  return ({ phone, email }) => {
    const dialString = phone?.replace(/[^\d+]/g, '') ?? '';
    return [
      ...(phone
        ? [
            createItem('call-outline', 'Call', phone, `tel:${dialString}`),
            createItem('chatbubble-outline', 'Send a text', phone, `sms:${dialString}`),
          ]
        : []),
      ...(email
        ? [
            createItem(
              'mail-outline',
              'Send an email',
              formatEmail(email),
              `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
            ),
          ]
        : []),
    ];
  };
}

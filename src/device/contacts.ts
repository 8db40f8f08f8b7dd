import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '@/services/interfaces';

export const contacts: ContactPicker = {
  async pickContact() {
    if (!(await requestPermissionsAsync()).granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return { status: 'picked', name, phones: phones.flatMap((phone) => phone.number ?? []) };
  },
};

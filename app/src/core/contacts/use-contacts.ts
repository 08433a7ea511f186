import { useStore } from 'zustand';
import { persistedStore } from '@/stores/persisted-store';
import { perApp, type Services } from '../services';
import { useServices } from '../services-context';

export interface Contact {
  name: string;
  /** A canonical address, or a ten-digit Sycee ID. */
  recipient: string;
}

const contactsOf = perApp(({ device }) =>
  persistedStore(device, 'contacts', { contacts: [] as Contact[] }),
);

export const useContacts = () => useStore(contactsOf(useServices()), ({ contacts }) => contacts);

/** Removes the contact of `recipient`, if any, and puts `contact` in its place, if given. */
export async function replaceContact(
  services: Services,
  recipient: string | undefined,
  contact?: Contact,
) {
  const store = contactsOf(services);
  await store.loaded;
  const kept = store
    .getState()
    .contacts.filter((other) => ![recipient, contact?.recipient].includes(other.recipient));
  await store.setState({
    contacts: kept.concat(contact ?? []).sort((a, b) => a.name.localeCompare(b.name)),
  });
}

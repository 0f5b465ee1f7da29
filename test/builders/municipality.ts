import type { Municipality } from '../../src/services/api/generated';
import { API_URL } from '../servers/createHttpServer';

export function buildMunicipality(overrides: Partial<Municipality> = {}): Municipality {
  return {
    name: 'Ammerbrook',
    language: 'en',
    timeZone: 'Europe/Berlin',
    centre: { lat: 49.62, lng: 10.42 },
    villages: [
      { id: 'millfield', name: 'Millfield' },
      { id: 'ashgrove', name: 'Ashgrove' },
    ],
    contact: {
      name: 'Ammerbrook town hall',
      address: 'Church Road 1, Ammerbrook',
      phone: '0555 0100',
      email: 'townhall@example.org',
    },
    legalPages: [{ id: 'rules', title: 'Board rules', body: 'Be kind to your neighbours.' }],
    publicUrl: API_URL,
    ...overrides,
  };
}

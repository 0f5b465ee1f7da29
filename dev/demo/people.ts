import type { Profile } from '../backend/accounts';

function createResident(displayName: string): Profile {
  const localPart = displayName.toLowerCase().replace(' ', '.');
  return { email: `${localPart}@example.org`, displayName, role: 'resident' };
}

export const testLogins = {
  resident: { email: 'resident@example.org', displayName: 'Anna Weber', role: 'resident' },
  editor: { email: 'editor@example.org', displayName: 'Eva Brandt', role: 'editor' },
  maintainer: { email: 'maintainer@example.org', displayName: 'Martin Roth', role: 'maintainer' },
} satisfies Record<string, Profile>;

export const people = {
  ...testLogins,
  clara: createResident('Clara Hoffmann'),
  david: createResident('David Okafor'),
  greta: createResident('Greta Lind'),
  hannes: createResident('Hannes Vogel'),
  ilse: createResident('Ilse Sommer'),
  jonas: createResident('Jonas Keller'),
  leyla: createResident('Leyla Aydin'),
  marek: createResident('Marek Novak'),
  paul: createResident('Paul Winter'),
  rosa: createResident('Rosa Martens'),
  tom: createResident('Tom Becker'),
};

export type PersonId = keyof typeof people;

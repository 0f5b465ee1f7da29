import type { ReactElement } from 'react';

import type { Role } from '../../src/services/api/generated';
import { testLogins } from '../demo/people';
import { CopyRow } from './CopyRow';

const roleDescriptions: Record<Role, string> = {
  resident: 'Posts, gives hearts and reports damage',
  editor: 'Publishes news and answers reports',
  maintainer: 'Also edits the directory and assigns roles',
};

export function TestLogins(): ReactElement {
  return (
    <section className="card">
      <h2>Test logins</h2>
      <p>Reading needs no account. To sign in, open Profile. Any other address works too.</p>
      <ul>
        {Object.values(testLogins).map(({ email, role }) => (
          <CopyRow key={email} value={email} description={roleDescriptions[role]} />
        ))}
      </ul>
    </section>
  );
}

import { format } from 'date-fns';
import { useEffect, useState, type ReactElement } from 'react';

import type { InboxMessage } from '../backend/inbox';
import { CopyRow } from './CopyRow';
import { inboxPath } from './inboxPath';

const pollIntervalMs = 1000;
const maxCodeCount = 3;

async function fetchMessages(): Promise<InboxMessage[]> {
  const response = await fetch(inboxPath);
  return (await response.json()) as InboxMessage[];
}

/** Returns null while the inbox does not answer. */
function useInboxMessages(): InboxMessage[] | null {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetchMessages().then(setMessages, () => setMessages(null));
    }, pollIntervalMs);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function SignInCodes(): ReactElement {
  const messages = useInboxMessages();
  const codes = messages
    ?.flatMap(({ code, ...message }) => (code ? [{ ...message, code }] : []))
    .slice(0, maxCodeCount);

  return (
    <section className="card" aria-live="polite">
      <h2>Latest sign-in codes</h2>
      {!codes && <p>The inbox does not answer. Is “npm run dev” still running?</p>}
      {codes?.length === 0 && <p>Ask for a code in the app, and it appears here.</p>}
      <ul className="codes">
        {codes?.map(({ code, recipient, receivedAt }) => (
          <CopyRow
            key={receivedAt}
            value={code}
            description={`${recipient} · ${format(receivedAt, 'HH:mm')}`}
          />
        ))}
      </ul>
    </section>
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import type { InboxMail } from '../../server/client';
import { forwardSignInToken } from '../tabs';
import { devClient } from './backend';
import { Card } from './controls';
import { formatTimestamp } from './formatTimestamp';

const POLL_INTERVAL_MS = 1000;

/** Returns null while the server is unreachable. */
function useMails(): InboxMail[] | null {
  const [mails, setMails] = useState<InboxMail[] | null>([]);
  useEffect(() => {
    const refreshMails = (): void =>
      void devClient.listMails().then(setMails, () => setMails(null));
    refreshMails();
    const timer = setInterval(refreshMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}

export function InboxCard(): ReactElement {
  const mails = useMails();
  return (
    <Card
      title="Inbox"
      hint={mails ? 'Mail to any address arrives here.' : 'The server is not running.'}
    >
      <ul>
        {mails?.map(({ id, to, subject, link, token, receivedAt }) => (
          <li key={id} className="row">
            <div>
              <a href={link} target="_blank">
                {subject}
              </a>
              <p>
                {to} · {formatTimestamp(receivedAt)}
              </p>
            </div>
            <button onClick={() => void forwardSignInToken(token)}>Open link</button>
          </li>
        ))}
      </ul>
    </Card>
  );
}

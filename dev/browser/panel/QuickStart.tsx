import type { ReactElement } from 'react';

export function QuickStart(): ReactElement {
  return (
    <ol className="card quick-start" aria-label="Quick start">
      <li>
        <h2>Sign in</h2>
        <p>Press Test login below. Or sign up in the app: its link arrives in the Inbox.</p>
      </li>
      <li>
        <h2>Scan a receipt</h2>
        <p>Press Scan receipt, then choose a sample or your own photo.</p>
      </li>
      <li>
        <h2>Confirm</h2>
        <p>Check the draft in the chat and confirm it. It appears under Money.</p>
      </li>
    </ol>
  );
}

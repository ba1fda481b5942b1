import { useEffect, useState } from 'react';

import { DEV_ACCOUNTS, generateTotpCode, TOTP_PERIOD_MS } from '../accounts';
import { CopyButton } from './CopyButton';

const BASE32_SECRET_PATTERN = /^[A-Z2-7]{16,}$/i;

/** The test accounts with their current 2FA codes, and an authenticator for a new enrolment. */
export function AccountList() {
  const [nowMs, setNowMs] = useState(Date.now);
  const [enteredSecret, setEnteredSecret] = useState('');

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const remainingSeconds = Math.ceil((TOTP_PERIOD_MS - (nowMs % TOTP_PERIOD_MS)) / 1000);
  return (
    <section>
      <h2>Test accounts</h2>
      <p>Click a value to copy it. A code works once; the next comes in {remainingSeconds} s.</p>
      <table>
        <tbody>
          {DEV_ACCOUNTS.map(account => (
            <tr key={account.email}>
              <th scope="row">
                {account.display_name}
                <small>
                  {account.role} · {account.site_names.join(', ')}
                </small>
              </th>
              <td>
                <CopyButton text={account.email} />
              </td>
              <td>
                <CopyButton text={account.password} />
              </td>
              <td>
                {account.totp_secret ? (
                  <CopyButton text={generateTotpCode(account.totp_secret, nowMs)} />
                ) : (
                  <small>Not enrolled</small>
                )}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
      <div className="authenticator">
        <input
          aria-label="Secret from the enrolment screen"
          placeholder="Enrolling? Paste the secret to get its code"
          value={enteredSecret}
          onChange={event => setEnteredSecret(event.target.value.replace(/\s/g, ''))}
        />
        {BASE32_SECRET_PATTERN.test(enteredSecret) && (
          <CopyButton text={generateTotpCode(enteredSecret, nowMs)} />
        )}
      </div>
    </section>
  );
}

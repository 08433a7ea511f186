import { useState } from 'react';
import { TEST_PIN, testLogins } from '../../logins';
import { Faucet } from './Faucet';
import { Inbox } from './Inbox';
import { panelApi } from './panel-api';

type Phone = 'first' | 'second';

// Each profile has its own storage, so a test login never touches a wallet that you made yourself.
const appFor = (profile: string) => `/app.html?profile=${profile}`;

export function Desk() {
  const [pages, setPages] = useState({ first: appFor('first'), second: appFor('second') });
  const [both, setBoth] = useState(false);
  const phones: Phone[] = both ? ['first', 'second'] : ['first'];

  async function show(phone: Phone, name?: string) {
    const login =
      name && new URLSearchParams(await panelApi<Record<string, string>>('/login', { name }));
    const page = login ? `${appFor(`${phone}-${name}`)}&at=${Date.now()}#${login}` : appFor(phone);
    setPages((before) => ({ ...before, [phone]: page }));
  }

  const choices = [
    { name: undefined, displayName: 'Your own wallet', email: 'Starts as a fresh install' },
    ...Object.entries(testLogins).map(([name, login]) => ({ name, ...login })),
  ];
  return (
    <>
      {phones.map((phone) => (
        <iframe key={phone} title={`The ${phone} phone`} src={pages[phone]} />
      ))}
      <aside>
        <section aria-label="Test logins">
          <div className="row">
            <h2>
              Test logins <small>PIN {TEST_PIN}</small>
            </h2>
            <button type="button" onClick={() => setBoth(!both)}>
              {both ? 'One phone' : 'Two phones'}
            </button>
          </div>
          {choices.map(({ name, displayName, email }) => (
            <div key={email} className="row">
              <div>
                {displayName}
                <p>{email}</p>
              </div>
              {phones.map((phone) => (
                <button
                  key={phone}
                  type="button"
                  aria-label={`${displayName} on the ${phone} phone`}
                  onClick={() => show(phone, name)}
                >
                  {both ? { first: 'Left', second: 'Right' }[phone] : 'Open'}
                </button>
              ))}
            </div>
          ))}
        </section>
        <Faucet />
        <Inbox />
      </aside>
    </>
  );
}

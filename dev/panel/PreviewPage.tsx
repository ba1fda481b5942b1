import { useState } from 'react';

import type { PreviewPhone } from '../services/createPreviewPhone';
import { AccountList } from './AccountList';
import { PhoneControls } from './PhoneControls';

/** The app runs in an iframe, so that its window dimensions and modals are those of a phone. */
export function PreviewPage() {
  const [phone, setPhone] = useState<PreviewPhone>();
  return (
    <main>
      <div className="phone">
        <iframe
          title="Uptower"
          src="phone.html"
          onLoad={event => setPhone(event.currentTarget.contentWindow?.previewPhone)}
        />
      </div>
      <aside>
        <h1>Uptower preview</h1>
        <p>
          Each tab is a separate phone, and reloading restarts its app.{' '}
          <a href="./" target="_blank" rel="noopener">
            Open another phone
          </a>
        </p>
        {phone && <PhoneControls phone={phone} />}
        <AccountList />
      </aside>
    </main>
  );
}

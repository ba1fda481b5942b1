import { useSyncExternalStore } from 'react';

import type { PreviewPhone } from '../services/createPreviewPhone';
import { SwitchControl } from './SwitchControl';

export function PhoneControls({ phone }: { phone: PreviewPhone }) {
  const { switches, pushChannel, lastOpenedLink } = phone;
  const openedLink = useSyncExternalStore(lastOpenedLink.subscribe, lastOpenedLink.getValue);

  const emitAssignment = () =>
    pushChannel.emitMessage({
      id: crypto.randomUUID(),
      kind: 'task_assigned',
      title: 'New task on T-12',
      body: 'Pitch battery fault, blade B',
    });

  return (
    <section>
      <h2>This phone</h2>
      <div className="switches">
        <SwitchControl label="Online" phoneSwitch={switches.online} />
        <SwitchControl label="In the foreground" phoneSwitch={switches.foreground} />
        <SwitchControl
          label="Notifications allowed"
          phoneSwitch={switches.notificationPermission}
        />
        <SwitchControl label="Camera allowed" phoneSwitch={switches.cameraPermission} />
        <SwitchControl
          label="Photo library allowed"
          phoneSwitch={switches.photoLibraryPermission}
        />
        <SwitchControl label="Fingerprint matches" phoneSwitch={switches.biometricMatch} />
      </div>
      <button className="primary" onClick={emitAssignment}>
        Push an assignment
      </button>
      {openedLink && <p>The app opened: {openedLink}</p>}
    </section>
  );
}

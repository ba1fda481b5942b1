import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePreferences } from '../../hooks/usePreferences';
import type { PermissionStatus } from '../../services/PermissionStatus';
import type { BackgroundDelivery } from '../../services/PushChannel';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

const IMMEDIATE_DELIVERY_TEXT = 'New assignments and changes to your tasks';
const PERIODIC_DELIVERY_TEXT =
  'On iPhone they arrive at once only while Uptower is open. Otherwise they take 15 minutes or more, or wait until you open it.';

/** The notification toggle, with whatever stops notifications from arriving at once. */
export function NotificationSettings() {
  const { pushChannel, systemLinks } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const isEnabled = preferences.notificationsEnabled;
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus>();
  const [delivery, setDelivery] = useState<BackgroundDelivery>();

  // Both can change while the user is in the system's Settings.
  useEffect(() => {
    void pushChannel.permission().then(setPermission);
    void pushChannel.getBackgroundDelivery().then(setDelivery);
  }, [pushChannel, isForeground, isEnabled]);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Notifications"
          subtitle={delivery === 'periodic' ? PERIODIC_DELIVERY_TEXT : IMMEDIATE_DELIVERY_TEXT}
          value={isEnabled}
          onChange={notificationsEnabled => updatePreferences({ notificationsEnabled })}
        />
      </RowGroup>
      {isEnabled && permission === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Notifications are blocked"
          message="This phone will not alert you. While Uptower is open, it still checks for new work every minute."
          action={{ label: 'Open Settings', onPress: () => systemLinks.openSettings() }}
        />
      )}
      {isEnabled && permission === 'granted' && delivery === 'batteryRestricted' && (
        <Banner
          tone="warning"
          icon={BatteryWarning}
          title="Battery saving delays notifications"
          message="Set Uptower to Unrestricted, so that work reaches you while the screen is off."
          action={{
            label: 'Open battery settings',
            onPress: () => pushChannel.openBatterySettings(),
          }}
        />
      )}
    </>
  );
}

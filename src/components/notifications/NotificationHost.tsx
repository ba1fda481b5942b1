import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { NotificationContent } from '../../api/generated';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../services/ServicesContext';
import { NotificationBanner } from './NotificationBanner';

export const BANNER_DURATION_MS = 8_000;

/**
 * Shows the in-app banner and opens tapped system notifications. Mount it after the navigator, so
 * that a tap which started the app, or arrived while it was locked, has somewhere to go.
 */
export function NotificationHost() {
  const { pushChannel, appLifecycle, clock } = useServices();
  const { preferences } = usePreferences();
  const openNotification = useOpenNotification();
  const [bannerMessage, setBannerMessage] = useState<NotificationContent>();

  function openMessage(message: NotificationContent) {
    setBannerMessage(undefined);
    openNotification(message);
  }

  const handleTap = useEffectEvent(openMessage);
  const handleMessage = useEffectEvent((message: NotificationContent) => {
    if (preferences.notificationsEnabled && appLifecycle.isForeground()) {
      setBannerMessage(message);
      AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    }
  });

  useEffect(() => pushChannel.onOpen(message => handleTap(message)), [pushChannel]);
  useEffect(() => pushChannel.onMessage(message => handleMessage(message)), [pushChannel]);
  useEffect(
    () => bannerMessage && clock.setTimeout(() => setBannerMessage(undefined), BANNER_DURATION_MS),
    [bannerMessage, clock],
  );

  return bannerMessage ? (
    <NotificationBanner
      key={bannerMessage.id}
      message={bannerMessage}
      onOpen={() => openMessage(bannerMessage)}
      onDismiss={() => setBannerMessage(undefined)}
    />
  ) : null;
}

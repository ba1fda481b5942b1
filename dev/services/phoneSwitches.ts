import { ObservableValue } from '../../src/services/ObservableValue';

export type PhoneSwitch = ObservableValue<boolean>;
export type PhoneSwitches = ReturnType<typeof createPhoneSwitches>;

/** The conditions of one simulated phone. Each starts on and survives a reload. */
export function createPhoneSwitches(phoneName: string) {
  function createSwitch(switchName: string): PhoneSwitch {
    const key = `${phoneName}/${switchName}`;
    const phoneSwitch = new ObservableValue(localStorage.getItem(key) !== 'false');
    phoneSwitch.subscribe(isOn => localStorage.setItem(key, String(isOn)));
    return phoneSwitch;
  }

  return {
    online: createSwitch('online'),
    foreground: createSwitch('foreground'),
    notificationPermission: createSwitch('notificationPermission'),
    cameraPermission: createSwitch('cameraPermission'),
    photoLibraryPermission: createSwitch('photoLibraryPermission'),
    biometricMatch: createSwitch('biometricMatch'),
  };
}

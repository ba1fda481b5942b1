import KeyRound from 'lucide-react-native/icons/key-round';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { BarHeader } from '../../components/ui/BarHeader';
import { Card } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ListRow } from '../../components/ui/ListRow';
import type { Option } from '../../components/ui/option';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { usePreferences } from '../../hooks/usePreferences';
import type { ScreenProps } from '../../navigation/routes';
import type { ThemePreference } from '../../theme/ThemeProvider';
import { AccountCard } from './components/AccountCard';
import { BiometricUnlockRow } from './components/BiometricUnlockRow';
import { SignOutButton } from './components/SignOutButton';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Auto', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { preferences, updatePreferences } = usePreferences();
  return (
    <ScrollPage header={<BarHeader title="Profile" />}>
      <AccountCard />
      <SectionHeading title="This phone" />
      <NotificationSettings />
      <Card>
        <ChoiceGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={theme => updatePreferences({ theme })}
        />
      </Card>
      <SectionHeading title="Security" />
      <RowGroup>
        <BiometricUnlockRow />
        <ListRow
          icon={KeyRound}
          title="Change password"
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <ListRow
          icon={ShieldCheck}
          aria-label="Reset two-factor"
          title="Reset two-factor"
          subtitle="Move to a new authenticator"
          onPress={() => navigation.navigate('TotpReset')}
        />
      </RowGroup>
      <SignOutButton />
    </ScrollPage>
  );
}

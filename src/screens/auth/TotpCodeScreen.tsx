import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { SecondFactorPage } from './components/SecondFactorPage';

export function TotpCodeScreen() {
  return (
    <SecondFactorPage title="Enter your code" subtitle="Two-factor authentication" autoFocus>
      {codeInput => (
        <>
          <Card>
            <IconTile large icon={ShieldCheck} />
            <AppText>Open your authenticator app and enter the code for Uptower.</AppText>
            {codeInput}
          </Card>
          <AppText variant="secondary" align="center">
            Lost your authenticator? Your supervisor can reset it.
          </AppText>
        </>
      )}
    </SecondFactorPage>
  );
}

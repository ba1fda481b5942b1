import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { TotpEnrolment } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/useToast';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

const QR_CODE_SIZE = 148;

interface Props {
  enrolment: TotpEnrolment;
}

/** A phone cannot scan its own screen, so the secret is also a link and selectable text. */
export function AuthenticatorSetup({ enrolment }: Props) {
  const styles = useStyles();
  const { systemLinks } = useServices();
  const showToast = useToast();

  async function openAuthenticator() {
    try {
      await systemLinks.openUrl(enrolment.otpauth_url);
    } catch {
      showToast('No authenticator app found. Install one, then try again.', { tone: 'warning' });
    }
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={ExternalLink}
        label="Open in authenticator"
        onPress={openAuthenticator}
      />
      <AppText variant="secondary" align="center">
        Or scan this from another device
      </AppText>
      <View accessible role="img" aria-label="Authenticator QR code" style={styles.qrCode}>
        <QRCode value={enrolment.otpauth_url} size={QR_CODE_SIZE} />
      </View>
      <View style={styles.secret}>
        <AppText variant="secondary">Or press and hold to copy the key</AppText>
        <AppText selectable variant="label" align="center" style={styles.secretText}>
          {enrolment.secret.replace(/(.{4})(?=.)/g, '$1 ')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Scanners need a light margin around the code, also in the dark theme.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.onMedia,
  },
  // Two lines of four groups.
  secretText: { maxWidth: 196 },
  secret: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
}));

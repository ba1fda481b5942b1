import { useCallback, useEffect, useState } from 'react';
import { describeError } from '../../api/errorMessages';
import type { TotpEnrolment } from '../../api/generated';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { ErrorState } from '../../components/ui/ErrorState';
import { useSessionActions } from '../../hooks/useSession';
import { AuthenticatorSetup } from './components/AuthenticatorSetup';
import { SecondFactorPage } from './components/SecondFactorPage';

export function EnrolmentScreen() {
  const { enrolTotp } = useSessionActions();
  const [enrolment, setEnrolment] = useState<TotpEnrolment>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const loadEnrolment = useCallback(() => {
    enrolTotp().then(setEnrolment, (error: unknown) => setErrorMessage(describeError(error)));
  }, [enrolTotp]);
  useEffect(loadEnrolment, [loadEnrolment]);

  function retryEnrolment() {
    setErrorMessage(undefined);
    loadEnrolment();
  }

  const fallback = errorMessage ? (
    <ErrorState message={errorMessage} onRetry={retryEnrolment} />
  ) : (
    <DetailSkeleton />
  );

  return (
    <SecondFactorPage title="Set up two-factor" subtitle="Needed once, before you see any work">
      {codeInput =>
        enrolment ? (
          <>
            <Card>
              <AppText variant="cardTitle">1. Add Uptower to your authenticator</AppText>
              <AuthenticatorSetup enrolment={enrolment} />
            </Card>
            <Card>
              <AppText variant="cardTitle">2. Enter the code that it shows</AppText>
              {codeInput}
            </Card>
          </>
        ) : (
          fallback
        )
      }
    </SecondFactorPage>
  );
}

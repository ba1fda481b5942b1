import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { z } from 'zod';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { totpCodeSchema } from '../../../domain/credentialSchemas';
import { useSessionActions } from '../../../hooks/useSession';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { TotpCodeField } from './TotpCodeField';

const schema = z.object({ code: totpCodeSchema });

interface Props {
  title: string;
  subtitle: string;
  autoFocus?: boolean;
  /** Receives the code input, to position it in the screen's content. */
  children: (codeInput: ReactNode) => ReactNode;
}

/** The code form that enrolment and sign-in share. Going back abandons the sign-in. */
export function SecondFactorPage({ title, subtitle, autoFocus, children }: Props) {
  const { verifyTotp, cancelSignIn } = useSessionActions();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { code: '' },
    sendRequest: ({ code }): Promise<unknown> =>
      verifyTotp(code).finally(() => form.setValue('code', '')),
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelSignIn();
      return true;
    });
    return () => subscription.remove();
  }, [cancelSignIn]);

  return (
    <ScrollPage
      submitCount={form.formState.submitCount}
      header={<BarHeader title={title} subtitle={subtitle} onBack={cancelSignIn} />}
      footer={
        <ActionBar>
          <Button label="Verify" loading={isSubmitting} onPress={submitForm} />
        </ActionBar>
      }
    >
      {children(
        <>
          {formError ? <Banner tone="danger" message={formError} /> : null}
          <TotpCodeField
            control={form.control}
            name="code"
            autoFocus={autoFocus}
            onComplete={submitForm}
          />
        </>,
      )}
    </ScrollPage>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ScrollPage } from '../../../components/ui/ScrollPage';

interface Props {
  title: string;
  /** The sentence above the fields. */
  introduction: string;
  /** A refusal that belongs to no field. */
  formError?: string;
  /** The buttons of the action bar. */
  actions: ReactNode;
  children: ReactNode;
}

/** The layout of the short password and code forms. */
export function CredentialFormPage({ title, introduction, formError, actions, children }: Props) {
  return (
    <ScrollPage header={<BarHeader title={title} />} footer={<ActionBar>{actions}</ActionBar>}>
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Card>
        <IconTile large icon={KeyRound} />
        <AppText>{introduction}</AppText>
        {children}
      </Card>
    </ScrollPage>
  );
}

import type { Account } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Inline } from '../../../components/ui/Inline';
import { roleAppearances } from '../../../theme/appearances';
import { accountStatusAppearances, getAccountStatus } from '../accountStatus';

interface Props {
  account: Account;
}

export function AccountHero({ account }: Props) {
  const { user } = account;

  return (
    <HeroCard>
      <AppText role="heading" variant="heading" color="onHero">
        {user.display_name}
      </AppText>
      <Inline>
        <Badge {...roleAppearances[user.role]} />
        <Badge {...accountStatusAppearances[getAccountStatus(account)]} />
      </Inline>
    </HeroCard>
  );
}

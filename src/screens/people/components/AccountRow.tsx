import type { Account } from '../../../api/generated';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCrew } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { roleAppearances } from '../../../theme/appearances';
import { accountStatusAppearances, getAccountStatus } from '../accountStatus';

interface Props {
  account: Account;
}

export function AccountRow({ account }: Props) {
  const { user } = account;
  const navigation = useAppNavigation();
  const crew = useCrew(user.crew_id);
  const isOwnAccount = useCurrentUser().id === user.id;
  const status = getAccountStatus(account);
  const details = [roleAppearances[user.role].label, crew?.name, isOwnAccount && 'You'];

  return (
    <CardRow
      leading={<Avatar name={user.display_name} />}
      title={user.display_name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('AccountDetail', { userId: user.id })}
    >
      {status !== 'active' && <Badge {...accountStatusAppearances[status]} />}
    </CardRow>
  );
}

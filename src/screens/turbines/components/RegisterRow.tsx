import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { formatModelAndSerial } from '../../../domain/turbines';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSite, useSites } from '../../../hooks/useReferenceData';
import type { LocalTurbine } from '../../../redux/records/types';
import { turbineStatusAppearances } from '../../../theme/appearances';

interface Props {
  turbine: LocalTurbine;
}

export function RegisterRow({ turbine }: Props) {
  const navigation = useAppNavigation();
  const site = useSite(turbine.site_id);
  const hasSeveralSites = useSites().length > 1;

  return (
    <CardRow
      leading={<TurbineTag tag={turbine.tag} />}
      title={formatModelAndSerial(turbine) || turbine.tag}
      onPress={() => navigation.navigate('TurbineDetail', { turbineId: turbine.id })}
    >
      <Badge {...turbineStatusAppearances[turbine.status]} />
      {hasSeveralSites && <AppText variant="secondary">{site?.name}</AppText>}
      <SyncStateIndicator syncState={turbine.syncState} />
    </CardRow>
  );
}

import { formatModelAndSerial } from '../domain/turbines';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCachedRecord } from '../hooks/useRecords';
import { useSite } from '../hooks/useReferenceData';
import { CardRow } from './ui/CardRow';
import { TurbineTag } from './ui/TurbineTag';

interface Props {
  turbineId: string;
}

/** The turbine of a record. Pressing it opens Turbine detail. */
export function TurbineRow({ turbineId }: Props) {
  const navigation = useAppNavigation();
  const turbine = useCachedRecord('turbine', turbineId);
  const site = useSite(turbine?.site_id);

  if (!turbine) {
    return null;
  }
  return (
    <CardRow
      leading={<TurbineTag tag={turbine.tag} />}
      title={site?.name ?? turbine.tag}
      subtitle={formatModelAndSerial(turbine)}
      onPress={() => navigation.push('TurbineDetail', { turbineId })}
    />
  );
}

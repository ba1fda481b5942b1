import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { InstantField } from '../../../components/InstantField';
import { AppText } from '../../../components/ui/AppText';
import type { ReportFormValues } from '../../../domain/reportValidation';
import { describeTimezone } from '../../../domain/siteTime';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { spacing } from '../../../theme/metrics';

/** Narrower fields would wrap "Today 08:30", so they stack instead. */
const MIN_FIELD_WIDTH = 148;

interface Props {
  control: Control<ReportFormValues>;
  siteId?: string;
}

export function ReportTimeFields({ control, siteId }: Props) {
  const timezone = useSiteTimezone(siteId);
  const start = useController({ control, name: 'started_at', rules: { deps: 'ended_at' } });
  const end = useController({ control, name: 'ended_at' });
  const timezoneName = describeTimezone(timezone, end.field.value);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <InstantField
            label="Start"
            timezone={timezone}
            value={start.field.value}
            onChange={start.field.onChange}
          />
        </View>
        <View style={styles.field}>
          <InstantField
            label="End"
            timezone={timezone}
            value={end.field.value}
            onChange={end.field.onChange}
            error={end.fieldState.error?.message}
          />
        </View>
      </View>
      {timezoneName && <AppText variant="secondary">Times are in {timezoneName}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});

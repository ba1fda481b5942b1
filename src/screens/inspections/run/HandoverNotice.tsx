import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { usePeople } from '../../../hooks/useReferenceData';
import type { LocalInspection } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';
import { listColleagueNames } from '../listColleagueNames';

interface Props {
  inspection: LocalInspection;
}

export function HandoverNotice({ inspection }: Props) {
  const names = listColleagueNames(inspection, usePeople());
  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner
        icon={ArrowRightLeft}
        title={`Handed over by ${names.join(' and ')}`}
        message="Their answers keep their name unless you change them."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});

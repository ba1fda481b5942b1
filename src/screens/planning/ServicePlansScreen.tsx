import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../components/ui/AddButton';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListPage } from '../../components/ui/ListPage';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { PlanRow } from './components/PlanRow';
import { PlansPlaceholder } from './components/PlansPlaceholder';
import { useServicePlans } from './useServicePlans';

export function ServicePlansScreen({ navigation }: ScreenProps<'ServicePlans'>) {
  const { plans, error, refetch } = useServicePlans();
  const planAction = {
    label: 'Plan a service',
    onPress: () => navigation.navigate('ServicePlanEditor', {}),
  };

  return (
    <ListPage
      header={<BarHeader title="Planning" subtitle="Repeating services" />}
      data={plans}
      keyExtractor={plan => plan.id}
      renderItem={({ item }) => <PlanRow plan={item} />}
      ListHeaderComponent={
        plans && error ? (
          <View style={styles.banner}>
            <Banner
              tone="warning"
              message="This list may be out of date."
              action={{ label: 'Try again', onPress: refetch }}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        plans ? (
          <EmptyState
            icon={Repeat}
            title="No repeating services"
            message="Plan a service once, and its tasks appear on Dispatch each time it’s due."
            action={planAction}
          />
        ) : (
          <PlansPlaceholder error={error} onRetry={refetch} />
        )
      }
      onRefresh={refetch}
      addButton={Boolean(plans?.length) && <AddButton {...planAction} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
});

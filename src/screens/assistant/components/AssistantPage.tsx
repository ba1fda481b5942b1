import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { Page } from '../../../components/ui/Page';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useTurbineOptions } from '../../../hooks/useTurbineOptions';
import { Conversation } from './Conversation';

interface Props {
  headerComponent: ComponentType<{ title: string; children: ReactNode }>;
  initialTurbineId?: string;
  /** Prefills the input without sending it. */
  initialText?: string;
}

/** Chooses the conversation: each turbine has its own, and one more covers all turbines. */
export function AssistantPage({
  headerComponent: Header,
  initialTurbineId,
  initialText = '',
}: Props) {
  const [turbineId, setTurbineId] = useState(initialTurbineId);
  const [text, setText] = useState(initialText);
  const turbine = useCachedRecord('turbine', turbineId);
  const options = useTurbineOptions();

  return (
    <Page
      header={
        <Header title="Assistant">
          <View style={styles.scope}>
            <FilterChip
              label="Turbine"
              clearLabel="All turbines"
              options={options}
              value={turbine?.id}
              valueText={turbine?.tag ?? 'All turbines'}
              onChange={setTurbineId}
            />
          </View>
        </Header>
      }
    >
      <Conversation key={turbine?.id} turbine={turbine} text={text} onChangeText={setText} />
    </Page>
  );
}

const styles = StyleSheet.create({
  scope: { maxWidth: '50%' },
});

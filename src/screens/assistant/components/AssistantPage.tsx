import { useState, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Page } from '../../../components/ui/Page';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useTurbineOptions } from '../../../hooks/useTurbineOptions';
import { Conversation } from './Conversation';

/** A longer tag does not fit beside the title on a small phone, and gets a row of its own. */
const MAX_INLINE_TAG_LENGTH = 8;
/** The window width that the title and the chip need at the default text size. */
const MIN_INLINE_WIDTH = 320;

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
  const isTagLong = turbine !== undefined && turbine.tag.length > MAX_INLINE_TAG_LENGTH;
  const { width, fontScale } = useWindowDimensions();
  const isChipInline = !isTagLong && width / fontScale >= MIN_INLINE_WIDTH;
  const scopeChip = (
    <FilterChip
      label="Turbine"
      clearLabel="All turbines"
      options={options}
      value={turbine?.id}
      valueText={turbine?.tag ?? 'All turbines'}
      onChange={setTurbineId}
    />
  );

  return (
    <Page
      header={
        <>
          <Header title="Assistant">{isChipInline && scopeChip}</Header>
          {!isChipInline && <ChipRow>{scopeChip}</ChipRow>}
        </>
      }
    >
      <Conversation key={turbine?.id} turbine={turbine} text={text} onChangeText={setText} />
    </Page>
  );
}

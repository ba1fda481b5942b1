import { View } from 'react-native';
import { Card } from './Card';
import { TimelineRow, type TimelineEntry } from './TimelineRow';

interface Props {
  /** In display order. */
  entries: readonly TimelineEntry[];
}

/** A card of connected events. */
export function Timeline({ entries }: Props) {
  return (
    <Card>
      <View>
        {entries.map((entry, index) => (
          <TimelineRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

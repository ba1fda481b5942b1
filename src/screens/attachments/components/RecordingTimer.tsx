import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';

const SECOND_MS = 1_000;

/** Counts up from when it mounts. */
export function RecordingTimer() {
  const { clock } = useServices();
  const [startedAtMs] = useState(() => clock.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const nextTickAtMs = startedAtMs + (elapsedSeconds + 1) * SECOND_MS;
    return clock.setTimeout(
      () => setElapsedSeconds(elapsedSeconds + 1),
      nextTickAtMs - clock.now(),
    );
  }, [clock, startedAtMs, elapsedSeconds]);

  const seconds = String(elapsedSeconds % 60).padStart(2, '0');
  return (
    <View style={styles.timer}>
      <Badge
        icon={CircleDot}
        tone="danger"
        label={`Recording ${Math.floor(elapsedSeconds / 60)}:${seconds}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
});

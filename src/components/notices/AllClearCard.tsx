import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet } from 'react-native';

import type { Site } from '../../api/generated';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useCachedRecord } from '../../hooks/useRecords';
import type { LocalTask } from '../../redux/records/types';
import { notificationKindAppearances } from '../../theme/appearances';
import { useErrorToast } from '../sync/useErrorToast';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inline } from '../ui/Inline';
import { NoticeHeading } from './NoticeHeading';
import { NoticeStatusLine } from './NoticeStatusLine';
import { useAllClear } from './useAllClear';
import { useFormatByline } from './useFormatByline';

interface Props {
  site: Site;
}

/** Takes a hold's place once it is lifted. Renders nothing when there is nothing to conclude. */
export function AllClearCard({ site }: Props) {
  const allClear = useAllClear(site);
  const turbine = useCachedRecord('turbine', allClear?.pausedTask?.turbine_id);
  const formatByline = useFormatByline(site.id);
  const showError = useErrorToast();
  const { concludeHold } = useFieldCommands();

  if (!allClear) {
    return null;
  }
  const { clearedAt, clearedBy, endedEntry, pausedTask, notificationId } = allClear;
  const confirmAllClear = (resumedTask?: LocalTask) =>
    concludeHold({ endedEntry, resumedTask, notificationId }).catch(showError);

  return (
    <Card tone="success">
      <NoticeHeading
        appearance={notificationKindAppearances.all_clear}
        byline={formatByline(clearedBy, clearedAt)}
      />
      <AppText>
        {endedEntry
          ? `The weather hold is over. Your day log will show it as ${endedEntry.time} to ${endedEntry.end_time}.`
          : 'The weather hold is over.'}
      </AppText>
      <Inline>
        {pausedTask && (
          <Button
            compact
            icon={Play}
            label={`Resume ${turbine?.tag ?? 'work'}`}
            onPress={() => confirmAllClear(pausedTask)}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant={pausedTask ? 'text' : 'primary'}
          label={pausedTask ? 'Stay paused' : 'Got it'}
          onPress={() => confirmAllClear()}
          style={styles.action}
        />
      </Inline>
      <NoticeStatusLine icon={Radio} text="Confirm by radio before you climb." />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChecklistProgress } from '../../../hooks/useChecklistProgress';
import { useErrorCodeDescriptions } from '../../../hooks/useErrorCodeDescriptions';
import { useReferenceLookup } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalTask } from '../../../redux/records/types';

interface Props {
  task: LocalTask;
}

/** The assignee, error codes and checklist of a task, and the way to ask the assistant about it. */
export function TaskFacts({ task }: Props) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { people, crews, templates } = useReferenceLookup();
  const descriptions = useErrorCodeDescriptions(task.turbine_id);
  const progress = useChecklistProgress(task);

  const assignee = people.get(task.assignee_id ?? '');
  const crew = crews.get(task.crew_id ?? '');
  const template = templates.get(task.template_version_id ?? '');
  const question = `What fixed ${task.error_codes.join(', ') || `“${task.title}”`} before?`;

  return (
    <RowGroup>
      {assignee && assignee.id !== user.id && (
        <ListRow
          leading={<Avatar name={assignee.display_name} />}
          title={assignee.display_name}
          subtitle="Assignee"
        />
      )}
      {crew && !assignee && (
        <ListRow
          icon={Users}
          tone="neutral"
          title={crew.name}
          subtitle="The first to accept takes it"
        />
      )}
      {task.error_codes.map(code => (
        <ListRow
          key={code}
          icon={TriangleAlert}
          tone="danger"
          title={code}
          subtitle={descriptions.get(code) ?? 'Error code'}
        />
      ))}
      {template && (
        <ListRow
          icon={ClipboardCheck}
          tone="success"
          title={template.name}
          subtitle={
            progress?.answeredCount
              ? `${progress.answeredCount} of ${progress.itemCount} checks done`
              : 'Checklist'
          }
        />
      )}
      <ListRow
        icon={Sparkles}
        title="Ask the assistant"
        onPress={() => navigation.navigate('Assistant', { turbineId: task.turbine_id, question })}
      />
    </RowGroup>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/ui/FormTextField';
import { MAX_NAME_LENGTH } from '../templateValidation';
import { EditSheet } from './EditSheet';

const schema = z.object({ title: z.string().trim().min(1, 'Give the section a title') });

interface Props {
  visible: boolean;
  sectionIndex: number;
  /** Empty for a new section. */
  title: string;
  onSave: (sectionIndex: number, title: string) => void;
  onClose: () => void;
}

export function SectionSheet({ visible, sectionIndex, title, onSave, onClose }: Props) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title },
  });
  const submitForm = handleSubmit(values => {
    onSave(sectionIndex, values.title);
    onClose();
  });
  return (
    <EditSheet
      visible={visible}
      title={title ? 'Rename section' : 'New section'}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Section title"
        placeholder="Such as Gearbox"
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </EditSheet>
  );
}

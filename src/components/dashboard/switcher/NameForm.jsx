import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, Field, SheetGuard } from '@/components/ui';
import { newNameSchema } from '@/domain/dashboards/records';

export function NameForm({ name = '', others, submitTitle, onSubmit }) {
  const resolver = zodResolver(z.object({ name: newNameSchema(others, name) }));
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = handleSubmit((values) => onSubmit(values.name));

  return (
    <>
      <Field
        autoFocus
        label="Name"
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <Button title={submitTitle} onPress={submit} />
      <SheetGuard unsaved={fieldState.isDirty} />
    </>
  );
}

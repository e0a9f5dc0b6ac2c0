import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { RecordWrite } from '../../../database';
import { EditorScreen } from '../../../forms';
import { useSession } from '../../../state';
import { deleteParentRecord } from '../../removal';
import { useWriteMutation } from '../useWriteMutation';
import { RemoveButton, type Removal } from './RemoveButton';

interface ParentEditorScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  buildWrite: (values: Output) => RecordWrite;
  /** Null for a record that cannot be deleted. */
  removal: Removal | null;
  children: ReactNode;
}

/** Saves or deletes a wallet or a category. */
export function ParentEditorScreen<Input extends FieldValues, Output>({
  buildWrite,
  removal,
  ...screenProps
}: ParentEditorScreenProps<Input, Output>): ReactElement {
  const { store } = useSession();
  const { mutate, status } = useWriteMutation();
  return (
    <EditorScreen
      {...screenProps}
      status={status}
      onSubmit={values => mutate(() => store.writeRecords([buildWrite(values)]))}
      actions={
        removal && (
          <RemoveButton
            {...removal}
            onRemove={targetId => mutate(() => deleteParentRecord(store, removal.record, targetId))}
          />
        )
      }
    />
  );
}

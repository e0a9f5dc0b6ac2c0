import { useState, type ReactElement } from 'react';

import type { DraftView } from '../../readDraft';
import type { FieldName } from './editorProps';
import { FieldEditor } from './FieldEditor';

export type OpenEditor = (name: FieldName) => void;

/** The caller renders `editor`. */
export function useFieldEditor(draft: DraftView): {
  openEditor: OpenEditor;
  editor: ReactElement | null;
} {
  // A closed editor stays mounted, because an option sheet reports its selection after closing.
  const [state, setState] = useState<{ name: FieldName; visible: boolean } | null>(null);
  return {
    openEditor: name => setState({ name, visible: true }),
    editor: state && (
      <FieldEditor
        {...state}
        draft={draft}
        onClose={() => setState({ ...state, visible: false })}
      />
    ),
  };
}

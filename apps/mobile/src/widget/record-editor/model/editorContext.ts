import { createContext, useContext } from 'react';

interface EditorCallbacks {
  onBack: () => void;
  onSaved: () => void;
}

export const EditorContext = createContext<EditorCallbacks | null>(null);

export function useEditorCallbacks(): EditorCallbacks {
  const callbacks = useContext(EditorContext);
  if (!callbacks) throw new Error('RecordForm must be rendered by the renderForm of RecordEditor');
  return callbacks;
}

import { selectIsEditor, type SessionState, type SessionStore } from '../createSessionStore';

function selectEditorId(state: SessionState): string | undefined {
  return selectIsEditor(state) ? state.user?.id : undefined;
}

/** Calls `listener` when an editor signs in or out, or when the user gains or loses the role. */
export function onEditorChange(session: SessionStore, listener: () => void): void {
  session.subscribe((state, previousState) => {
    if (selectEditorId(state) !== selectEditorId(previousState)) {
      listener();
    }
  });
}

import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { useUserId } from '../hooks/useUserId';
import { selectIsEditor } from '../stores/createSessionStore';
import { features } from './features';
import type { RootParamList } from './types';

function isEditorScreen(name: string | undefined): boolean {
  return features.some(({ isForEditors, screens }) => isForEditors && name && name in screens);
}

/**
 * The id of the editor whose screens are on the stack. It outlasts an expired session until the
 * next sign-in, which opens above such a screen, so that the screen keeps its input.
 */
export function useEditorId(navigation: NavigationContainerRef<RootParamList>): string | undefined {
  const { lifecycle, session } = useContainer();
  const userId = useUserId();
  const currentEditorId = useStore(session, selectIsEditor) ? userId : undefined;
  const [editorId, setEditorId] = useState(currentEditorId);
  if (userId && editorId !== currentEditorId) {
    setEditorId(currentEditorId);
  }

  useEffect(
    () =>
      lifecycle.signOut.subscribe(() => {
        if (isEditorScreen(navigation.getCurrentRoute()?.name)) {
          navigation.navigate('SignIn');
        }
      }),
    [lifecycle, navigation],
  );
  return editorId;
}

import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Sends the event with which iOS reports that the closed modal has left the screen. */
export function finishModalDismissal(): void {
  const { onDismiss } = screen.UNSAFE_getByType(Modal).props as { onDismiss: () => void };
  act(onDismiss);
}

import type { map as englishMap } from '../en/map';

export const map: typeof englishMap = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  cluster: '{{count}} Markierungen nah beieinander',
  movePinHint: 'Tippen Sie auf die Karte, um die Markierung zu versetzen',
  movePin: {
    north: 'Nach Norden verschieben',
    east: 'Nach Osten verschieben',
    south: 'Nach Süden verschieben',
    west: 'Nach Westen verschieben',
  },
};

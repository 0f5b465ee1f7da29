export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  cluster: '{{count}} pins close together',
  movePinHint: 'Tap the map to move the pin',
  movePin: {
    north: 'Move north',
    east: 'Move east',
    south: 'Move south',
    west: 'Move west',
  },
};

export const map = { zoomIn: 'Zoom in', zoomOut: 'Zoom out' };

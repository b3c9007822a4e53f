const sharedColors = { line: '#FFFFFF', ball: '#FFCC00', frame: '#070B1C' };

export const courtPalettes = {
  sunset: {
    ...sharedColors,
    skyTop: '#1B1443',
    skyMiddle: '#7A3A5C',
    horizon: '#F07F4F',
    ground: '#111A2E',
    turfFar: '#1C55C4',
    turfNear: '#2569E6',
  },
  night: {
    ...sharedColors,
    skyTop: '#050A24',
    skyMiddle: '#15205A',
    horizon: '#2B3A8C',
    ground: '#0A1024',
    turfFar: '#1A4DB3',
    turfNear: '#2161D9',
  },
  day: {
    ...sharedColors,
    skyTop: '#2F8FE8',
    skyMiddle: '#7CC4F7',
    horizon: '#DDF1FF',
    ground: '#24594A',
    turfFar: '#1F63D6',
    turfNear: '#2F7BF5',
  },
};

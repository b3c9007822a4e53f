const sharedColors = {
  accent: '#FFCC00',
  accentPressed: '#E0B400',
  onAccent: '#000000',
  onAccentInset: 'rgba(0, 0, 0, 0.08)',
  live: '#D32F2F',
  onLive: '#FFFFFF',
  // Photos, video and the camera stay dark in both themes.
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#C9D0D8',
  mediaOverlay: 'rgba(0, 0, 0, 0.62)',
  mediaTrack: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  userPosition: '#1E88E5',
  onAvatar: '#111111',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  card: '#111111',
  inset: '#1F1F1F',
  border: '#2E2E2E',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  accentText: '#FFCC00',
  accentTint: '#2B2300',
  success: '#2ED573',
  successTint: '#0E2C1A',
  error: '#FF6B61',
  errorTint: '#33110F',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F1F3F6',
  border: '#E5E7EB',
  text: '#111111',
  textSecondary: '#5F6368',
  // Yellow on white has a contrast of 1.5:1, so accent text uses a darker shade.
  accentText: '#7A6200',
  accentTint: '#FFF9D6',
  success: '#0F7A3B',
  successTint: '#E3F8EC',
  error: '#C62828',
  errorTint: '#FDECEA',
};

export const avatarColors = [
  '#F4A261',
  '#7CC8F5',
  '#B5E882',
  '#E0AAFF',
  '#FF9AA2',
  '#8AE0C8',
  '#A0C4FF',
  '#FFD6A5',
];

/** Theme color names for the fill and the content of a badge, an icon circle or a notice. */
export const TONES = {
  neutral: { fill: 'inset', content: 'textSecondary' },
  accent: { fill: 'accentTint', content: 'accentText' },
  success: { fill: 'successTint', content: 'success' },
  error: { fill: 'errorTint', content: 'error' },
  live: { fill: 'live', content: 'onLive' },
  solid: { fill: 'accent', content: 'onAccent' },
  onAccent: { fill: 'onAccentInset', content: 'onAccent' },
  onAccentSolid: { fill: 'onAccent', content: 'accent' },
  onMedia: { fill: 'mediaOverlay', content: 'onMedia' },
};

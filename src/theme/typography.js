import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';

export const fontFamilies = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const fontAssets = {
  [fontFamilies.regular]: Outfit_400Regular,
  [fontFamilies.medium]: Outfit_500Medium,
  [fontFamilies.semiBold]: Outfit_600SemiBold,
  [fontFamilies.bold]: Outfit_700Bold,
  [fontFamilies.extraBold]: Outfit_800ExtraBold,
};

export const textVariants = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 40, lineHeight: 46 },
  hero: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 38 },
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

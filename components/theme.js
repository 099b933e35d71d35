import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const type = { small: 14, body: 16, title: 20, display: 28 };
export const radius = { control: 8, card: 12, round: 999 };
export const height = { touch: 48, field: 56, row: 72 };
export const font = { regular: 'PlexArabic400', strong: 'PlexArabic600' };

/** Keeps content a readable width on a wide window. */
export const column = /** @type {const} */ ({ width: '100%', maxWidth: 640, alignSelf: 'center' });

const light = {
  page: '#F6F5F1',
  card: '#FFFFFF',
  ink: '#1F2421',
  muted: '#565E59',
  primary: '#0B6B4F',
  onPrimary: '#FFFFFF',
  header: '#0B6B4F',
  onHeader: '#FFFFFF',
  outline: '#7C847F',
  line: '#E2E2DC',
  scrim: 'rgba(15, 20, 17, 0.6)',
  attention: '#5C4300',
  attentionGround: '#FFE9A8',
  progress: '#0B4A75',
  progressGround: '#DCEEFB',
  success: '#0B5137',
  successGround: '#D5F2E1',
  neutral: '#444B47',
  neutralGround: '#E8E9E6',
  error: '#8E1B1B',
  errorGround: '#FDE0DD',
};

/** @type {Colors} */
const dark = {
  page: '#121614',
  card: '#1D2320',
  ink: '#ECEFEC',
  muted: '#AAB3AD',
  primary: '#62CFA7',
  onPrimary: '#06281C',
  header: '#0F3D2F',
  onHeader: '#FFFFFF',
  outline: '#7C847F',
  line: '#323A36',
  scrim: 'rgba(0, 0, 0, 0.7)',
  attention: '#FFE08A',
  attentionGround: '#453506',
  progress: '#B3DAF7',
  progressGround: '#12354E',
  success: '#A9E8C8',
  successGround: '#123B2B',
  neutral: '#CDD2CE',
  neutralGround: '#303733',
  error: '#FFB9B2',
  errorGround: '#4D1A17',
};

/** @typedef {typeof light} Colors */
/** @typedef {keyof Colors} Color */
/** @typedef {'attention' | 'progress' | 'success' | 'neutral' | 'error'} Tone A colour that has a ground. */

// One subscription to the device's scheme, at the root: one in every text would slow each row down.
const DarkContext = createContext(false);

export const DarkProvider = DarkContext.Provider;
export const useDark = () => useContext(DarkContext);
export const useColors = () => (useDark() ? dark : light);

/**
 * Builds a style sheet once for each palette, and gives the hook that picks one.
 * @template {StyleSheet.NamedStyles<Sheet>} Sheet
 * @param {(colors: Colors) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>} describe
 * @returns {() => Sheet}
 */
export function themed(describe) {
  const [lightSheet, darkSheet] = [light, dark].map((colors) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return useDark() ? darkSheet : lightSheet;
  };
}

import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../../constants/theme.js';

const CELL_PADDING = SPACING.sm / 2;

/** The two-column layout that the profiles, their placeholders and their skeleton share. */
export const tileStyles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.m - CELL_PADDING },
  wrappedGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: CELL_PADDING },
  tile: { aspectRatio: 3 / 4, borderRadius: RADII.group, overflow: 'hidden' },
});

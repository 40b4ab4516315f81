import type { SubjectId } from '../domain/contentModels';
import { LIGHT_COLORS } from './colors';

export interface SubjectStyle {
  color: string;
  onColor: string;
  /** A lighter variant, where `color` would not stand out on the dark theme's surface. */
  tint?: string;
  /** A FontAwesome6 icon name. */
  icon: string;
}

const DARK_TEXT = LIGHT_COLORS.text;
const WHITE_TEXT = LIGHT_COLORS.onPrimary;

/** The same in both themes. */
export const SUBJECT_STYLES: Record<SubjectId, SubjectStyle> = {
  'oral-anatomy': { color: '#FF7675', onColor: DARK_TEXT, icon: 'skull' },
  'tooth-morphology': { color: '#FFD93D', onColor: DARK_TEXT, icon: 'tooth' },
  'oral-health': { color: '#26DE81', onColor: DARK_TEXT, icon: 'people-group' },
  'dental-materials': { color: '#3742FA', tint: '#7C85FF', onColor: WHITE_TEXT, icon: 'flask' },
  'medical-law': { color: '#702963', tint: '#C874B8', onColor: WHITE_TEXT, icon: 'scale-balanced' },
  'crown-bridge': { color: '#F8A100', onColor: DARK_TEXT, icon: 'crown' },
  'dental-ceramics': { color: '#FF6B9D', onColor: DARK_TEXT, icon: 'fire-flame-curved' },
  'complete-dentures': { color: '#00CEC9', onColor: DARK_TEXT, icon: 'teeth' },
  'partial-dentures': { color: '#A29BFE', onColor: DARK_TEXT, icon: 'teeth-open' },
  'orthodontic-appliances': {
    color: '#9B1C31',
    tint: '#E25A70',
    onColor: WHITE_TEXT,
    icon: 'bezier-curve',
  },
};

import { LANGUAGES } from '../src/domain/language';
import {
  PHONE,
  PHONE_LANDSCAPE,
  SMALL_PHONE,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
  test,
} from './support/fixtures';
import { defineFlowTests } from './flows/defineFlowTests';

const DEVICES = {
  'phone-320': SMALL_PHONE,
  'phone-390': PHONE,
  'phone-landscape': PHONE_LANDSCAPE,
  'tablet-portrait': TABLET_PORTRAIT,
  'tablet-landscape': TABLET_LANDSCAPE,
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const language of LANGUAGES) {
      const directoryName = `${deviceName}-${colorScheme}-${language}`;
      test.describe(directoryName, () => {
        defineFlowTests({ ...device, colorScheme }, language, (page, stateName) =>
          page.screenshot({ path: `screenshots/${directoryName}/${stateName}.png` }),
        );
      });
    }
  }
}

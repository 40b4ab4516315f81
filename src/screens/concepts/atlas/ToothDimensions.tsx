import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { TOOTH_DIMENSIONS, type AtlasTooth } from '../../../domain/figures/atlas';
import { t } from '../../../localization/translate';
import { ConceptSection } from '../ConceptSection';

const VALUE_COLUMN_WIDTH = 76;
// Two value columns must leave room for the names on a small phone.
const MAX_FONT_SCALE = 1.2;

/** One column of values for each of `teeth`. */
export function ToothDimensions({ teeth }: { teeth: readonly AtlasTooth[] }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const cellProps = {
    isCentered: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { width: VALUE_COLUMN_WIDTH * fontScale },
  };
  return (
    <ConceptSection icon="ruler" title={t('atlas.dimensionsHeading')}>
      {teeth.length > 1 && (
        <Row aria-hidden gap="xs">
          <Column shouldFill />
          {teeth.map(({ id, name }) => (
            <AppText key={id} variant="captionBold" color="accent" {...cellProps}>
              {name}
            </AppText>
          ))}
        </Row>
      )}
      {TOOTH_DIMENSIONS.map((dimension) => {
        const name = t(`atlas.dimensions.${dimension}`);
        const values = teeth.map((tooth) => `${tooth.name} ${tooth.dimensions[dimension]} mm`);
        return (
          <Row
            key={dimension}
            accessible
            role="group"
            aria-label={`${name}: ${values.join(', ')}`}
            gap="xs"
          >
            <Column shouldFill>
              <AppText variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {name}
              </AppText>
            </Column>
            {teeth.map(({ id, dimensions }) => (
              <AppText key={id} variant="smallBold" {...cellProps}>
                {dimensions[dimension].toFixed(1)}
              </AppText>
            ))}
          </Row>
        );
      })}
    </ConceptSection>
  );
}

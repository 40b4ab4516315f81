import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FigureView } from '../../../components/figure/FigureView';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AppScrollView } from '../../../components/ui/AppScrollView';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Screen, ScreenFooter, screenStyles } from '../../../components/ui/Screen';
import { Row } from '../../../components/ui/Stack';
import { TextButton } from '../../../components/ui/TextButton';
import { SPACING } from '../../../constants/layout';
import { TOOTH_VIEWS, type AtlasTooth } from '../../../domain/figures/atlas';
import { useIsShort } from '../../../hooks/useDeviceLayout';
import { useEdition } from '../../../hooks/useLanguage';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { t } from '../../../localization/translate';
import type { ScreenProps } from '../../../navigation/routes';
import { BulletItem } from '../BulletItem';
import { ConceptSection } from '../ConceptSection';
import { ToothDimensions } from './ToothDimensions';
import { ToothPickerDialog } from './ToothPickerDialog';

// In dp per unit of the view box.
const FIGURE_MAX_SCALE = 0.9;

function ToothFeatures({ tooth, title }: { tooth: AtlasTooth; title: string }) {
  const navigation = useStackNavigation();
  return (
    <ConceptSection icon="list-check" title={title}>
      {tooth.features.map((feature) => (
        <BulletItem key={feature}>
          <AppText>{feature}</AppText>
        </BulletItem>
      ))}
      <TextButton
        icon="book-open"
        label={t('question.readConcept', { title: tooth.name })}
        onPress={() => navigation.push('ConceptDetail', { conceptId: tooth.conceptId })}
      />
    </ConceptSection>
  );
}

/** Shows one tooth, or two side by side. Equal columns draw them at one scale. */
export function AtlasToothScreen({ route, navigation }: ScreenProps<'AtlasTooth'>) {
  const { toothIds, view = 'facial' } = route.params;
  const allTeeth = useEdition().listAtlasTeeth();
  const teeth = toothIds.flatMap((toothId) => allTeeth.filter(({ id }) => id === toothId));
  const isShort = useIsShort();
  const isComparing = teeth.length > 1;
  // The index in `toothIds` for which the picker is open.
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  function replaceTooth(index: number, toothId: string) {
    setPickerIndex(null);
    navigation.setParams({
      toothIds: [...toothIds.slice(0, index), toothId, ...toothIds.slice(index + 1)],
    });
  }

  const comparisonButton = isComparing ? (
    <Button
      isCompact={isShort}
      variant="secondary"
      label={t('atlas.stopComparing')}
      onPress={() => navigation.setParams({ toothIds: toothIds.slice(0, 1) })}
    />
  ) : (
    <Button
      isCompact={isShort}
      icon="code-compare"
      label={t('atlas.compare')}
      onPress={() => setPickerIndex(1)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={isComparing ? t('atlas.comparison') : teeth[0]?.name}>
        {isShort && comparisonButton}
      </ScreenHeader>
      <ChipGroup
        label={t('atlas.view')}
        values={TOOTH_VIEWS}
        selectedValue={view}
        getLabel={(value) => t(`atlas.views.${value}`)}
        onSelect={(value) => navigation.setParams({ view: value })}
      />
      <AppScrollView contentContainerStyle={screenStyles.content}>
        {isComparing && (
          <Row style={styles.columns}>
            {teeth.map((tooth, index) => (
              <Card key={tooth.id} style={[styles.column, styles.nameCard]}>
                <TextButton
                  icon="chevron-down"
                  label={tooth.name}
                  onPress={() => setPickerIndex(index)}
                />
              </Card>
            ))}
          </Row>
        )}
        <Row style={styles.columns}>
          {teeth.map((tooth) => (
            <Card key={tooth.id} style={[styles.column, isComparing && styles.narrowCard]}>
              <FigureView figureId={tooth.figureIds[view]} maxScale={FIGURE_MAX_SCALE} />
            </Card>
          ))}
        </Row>
        {teeth.map((tooth) => (
          <ToothFeatures
            key={tooth.id}
            tooth={tooth}
            title={isComparing ? tooth.name : t('atlas.features')}
          />
        ))}
        <ToothDimensions teeth={teeth} />
      </AppScrollView>
      {!isShort && <ScreenFooter>{comparisonButton}</ScreenFooter>}
      {pickerIndex !== null && (
        <ToothPickerDialog
          teeth={allTeeth.filter(({ id }) => id !== toothIds[1 - pickerIndex])}
          selectedId={toothIds[pickerIndex]}
          onPick={(toothId) => replaceTooth(pickerIndex, toothId)}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
  column: { flex: 1 },
  nameCard: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  narrowCard: { padding: SPACING.sm },
});

import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureDrawing } from '../../../components/figure/FigureDrawing';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AppScrollView } from '../../../components/ui/AppScrollView';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Grid } from '../../../components/ui/Grid';
import { Screen, screenStyles } from '../../../components/ui/Screen';
import { RADIUS, SPACING } from '../../../constants/layout';
import { DENTAL_ARCHES, type AtlasTooth } from '../../../domain/figures/atlas';
import { FIGURE_COLORS } from '../../../domain/figures/figureMarkup';
import { useEdition } from '../../../hooks/useLanguage';
import { t } from '../../../localization/translate';
import type { ScreenProps } from '../../../navigation/routes';

function ToothTile({ tooth, onPress }: { tooth: AtlasTooth; onPress(): void }) {
  const figure = useEdition().findFigure(tooth.figureIds.facial);
  const thumbnail = useMemo(() => figure && { ...figure, labels: [], annotations: [] }, [figure]);
  return (
    <PressableCard label={tooth.name} onPress={onPress} style={styles.tile}>
      <View style={styles.thumbnail}>{thumbnail && <FigureDrawing figure={thumbnail} />}</View>
      <AppText variant="captionBold" isCentered>
        {tooth.name}
      </AppText>
    </PressableCard>
  );
}

export function ToothAtlasScreen({ navigation }: ScreenProps<'ToothAtlas'>) {
  const teeth = useEdition().listAtlasTeeth();
  return (
    <Screen width="grid">
      <ScreenHeader title={t('atlas.title')} subtitle={t('atlas.summary')} />
      <AppScrollView contentContainerStyle={screenStyles.content}>
        {DENTAL_ARCHES.map((arch) => (
          <Fragment key={arch}>
            <AppText role="heading" variant="heading">
              {t(`atlas.arches.${arch}`)}
            </AppText>
            <Grid minCellWidth={82} columnCounts={[2, 3, 4, 7]} gap="sm">
              {teeth
                .filter((tooth) => tooth.arch === arch)
                .map((tooth) => (
                  <ToothTile
                    key={tooth.id}
                    tooth={tooth}
                    onPress={() => navigation.navigate('AtlasTooth', { toothIds: [tooth.id] })}
                  />
                ))}
            </Grid>
          </Fragment>
        ))}
      </AppScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    gap: SPACING.xs,
  },
  thumbnail: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: FIGURE_COLORS.background,
  },
});

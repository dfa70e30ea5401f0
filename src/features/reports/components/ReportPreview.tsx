import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportBody } from '@domain/records/report';
import type { Snapshot } from '@domain/reports/snapshot';
import { Loaded } from '@/components/state/Loaded';
import { loadTypesetter } from '@/lib/documents/load-typesetter';
import { colors, shadows } from '@/styles';
import { PaperView } from './PaperView';

type Props = { report: ReportBody & { id: string }; snapshot: Snapshot; scrollToChanges?: boolean };

/** The report's own template, so what is seen here is what is printed. */
export function ReportPreview({ report, snapshot, scrollToChanges }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const wanted = snapshot.products.map(({ picture }) => ({ picture }));
  const materials = useQuery({
    queryKey: ['report preview', wanted],
    networkMode: 'always',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    async queryFn() {
      const { framed, reportPaper, loadFonts, gatherPictures, pictureAddress } = await loadTypesetter();
      return {
        framed,
        reportPaper,
        fonts: await loadFonts(),
        pictures: await gatherPictures(wanted, pictureAddress),
      };
    },
  });
  return (
    <Loaded query={materials}>
      {({ framed, reportPaper, fonts, pictures }) => (
        <View style={styles.sheet}>
          <PaperView
            scrollToChanges={scrollToChanges}
            label={t('builder.previewName')}
            html={framed(reportPaper(report, snapshot, pictures), fonts)}
          />
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

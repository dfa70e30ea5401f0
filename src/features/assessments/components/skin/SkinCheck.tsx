import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { withChanges } from '@domain/assessments/answers';
import type { Answers } from '@domain/assessments/instrument';
import {
  DRAWN_SITES,
  siteName,
  sitesOfConcern,
  siteText,
  SKIN_ITEM,
  SKIN_STATES,
  skinAt,
  skinKey,
  type Site,
} from '@domain/assessments/instruments/skin-sites';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Tabs } from '@/components/Tabs';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';
import { BodyDiagram } from './BodyDiagram';
import { SiteSheet } from './SiteSheet';
import { skinLook } from './skin-looks';

/** Skin at each site, recorded on a body diagram or on the same sites as a list. */
export function SkinCheck({ lastTime }: { lastTime?: Answers }): ReactNode {
  const { t } = useTranslation('assessments');
  const worksheet = useWorksheet();
  // Only the skin's own answers, so that other items do not redraw the figure.
  const answers = useWorksheetState(
    useShallow(({ entries }) => withChanges([SKIN_ITEM], entries.answers, {})),
  );
  const [view, setView] = useState<'diagram' | 'list'>('diagram');
  const [opened, setOpened] = useState<Site>();
  const unchecked = DRAWN_SITES.filter((site) => !skinAt(site, answers));
  const concerns = sitesOfConcern(answers);
  const listed = view === 'list' ? [...new Set([...DRAWN_SITES, ...concerns])] : concerns;

  function open(site: Site): void {
    worksheet.stayOn(SKIN_ITEM.key);
    setOpened(site);
  }

  function markRestNormal(): void {
    worksheet.answer(Object.fromEntries(unchecked.map((site) => [skinKey(site), 'normal'])));
    worksheet.moveOn(SKIN_ITEM.key);
  }

  return (
    <>
      <Tabs
        label={t('skin.view')}
        value={view}
        onChange={setView}
        options={[
          { value: 'diagram', label: t('skin.diagram'), icon: 'human' },
          { value: 'list', label: t('skin.list'), icon: 'format-list-bulleted' },
        ]}
      />
      <Grid min={290} most={view === 'list' ? 1 : 2} gap="lg">
        {view === 'diagram' && (
          <Column>
            <BodyDiagram answers={answers} onPress={open} />
          </Column>
        )}
        <Column justify="center">
          {view === 'diagram' && (
            <Row wrap gap="xs" justify="center">
              {keysOf(SKIN_STATES).map((state) => (
                <Pill key={state} {...skinLook(state)} label={SKIN_STATES[state]} />
              ))}
            </Row>
          )}
          <Rows>
            {listed.map((site) => (
              <ListRow
                key={site}
                title={siteName(site, answers)}
                subtitle={siteText(site, answers) || t('skin.unchecked')}
                leading={<IconTile {...skinLook(skinAt(site, answers))} size={36} />}
                onPress={() => open(site)}
              />
            ))}
          </Rows>
          {unchecked.length > 0 && (
            <Button
              variant="tonal"
              icon="check-all"
              label={
                unchecked.length === DRAWN_SITES.length
                  ? t('skin.allNormal')
                  : t('skin.restNormal', { count: unchecked.length })
              }
              onPress={markRestNormal}
            />
          )}
          {!concerns.includes('other') && (
            <Button variant="text" icon="plus" label={t('skin.addSite')} onPress={() => open('other')} />
          )}
        </Column>
      </Grid>
      {opened && <SiteSheet site={opened} lastTime={lastTime} onClose={() => setOpened(undefined)} />}
    </>
  );
}

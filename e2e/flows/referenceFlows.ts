import maxBy from 'lodash/maxBy';
import {
  dismissDialog,
  getText,
  openApp,
  openSettings,
  openTab,
  pressControl,
} from '../support/app';
import {
  CARDS,
  getConceptRow,
  listSubjectCards,
  openConcept,
  openSubjectConcepts,
  openTableViewer,
  searchConcepts,
} from '../support/concepts';
import { matchPrefix, t } from '../support/language';
import { chooseBackup, exportBackup } from '../support/settings';
import { scrollToText } from './studyFlows';

export const REFERENCE_FLOWS = {
  async concepts(page, visitState) {
    await openApp(page);
    await openTab(page, t('tabs.ConceptsTab'));
    await visitState('concepts');
    await searchConcepts(page, 'shrinkage');
    await visitState('concepts-search');
    await searchConcepts(page, 'zzzz');
    await visitState('concepts-no-match');
    await pressControl(page, t('search.clear'));
    await openSubjectConcepts(page, 'dental-materials');
    await visitState('concept-list');
    await getConceptRow(page, listSubjectCards('dental-materials')[1]).click();
    await visitState('concept');
  },

  async 'the longest revised law card'(page, visitState) {
    await openApp(page);
    await openConcept(
      page,
      maxBy(CARDS, ({ title, checkNote }) => checkNote && title.length + checkNote.length),
    );
    await visitState('concept-law');
  },

  async 'the largest table'(page, visitState) {
    const card = maxBy(CARDS, ({ tables }) => tables[0]?.rows.join().length);
    await openApp(page);
    await openConcept(page, card);
    await scrollToText(page, t('concepts.sections.simplyPut'));
    await visitState('concept-table');
    await openTableViewer(page);
    await visitState('table-viewer');
  },

  async settings(page, visitState) {
    await openApp(page, '?sample=week');
    await openSettings(page);
    await visitState('settings');
    await chooseBackup(page, await exportBackup(page));
    await getText(page, t('backup.merge.title')).waitFor();
    await visitState('settings-restore-dialog');
    await pressControl(page, t('common.cancel'));
    await chooseBackup(page, Buffer.from('{}'));
    await getText(page, t('backup.restore.failures.unknownFormat.title')).waitFor();
    await visitState('settings-restore-refused');
    await dismissDialog(page);
    await pressControl(page, matchPrefix(t('reset.action')));
    await visitState('settings-reset-dialog');
    await pressControl(page, t('common.cancel'));
    await pressControl(page, matchPrefix(t('licences.title')));
    await visitState('licences');
    await pressControl(page, matchPrefix(t('licences.statutes.name')));
    await visitState('licence-text');
  },
};

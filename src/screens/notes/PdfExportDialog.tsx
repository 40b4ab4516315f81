import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LabelledProgress } from '../../components/LabelledProgress';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Column, Row } from '../../components/ui/Stack';
import type { Note } from '../../domain/notes/noteModels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { NotebookStore } from '../../stores/notes/notebookStore';
import {
  createPdfExportStore,
  type PdfRequest,
  type PdfTask,
} from '../../stores/notes/pdfExportStore';
import { PageNumberField, parsePageNumber } from './PageNumberField';
import { SwitchRow } from './SwitchRow';

function getErrorMessage(task: PdfTask): string | undefined {
  if (task.status === 'oversized') return t('notes.pdf.oversized', { count: task.maxPageCount });
  return task.status === 'failed' ? t('notes.pdf.failed') : undefined;
}

interface PdfExportFormProps {
  pageIds: readonly string[];
  task: PdfTask;
  onSubmit(request: PdfRequest): void;
}

/** Stays mounted during the export, so that its values survive a failure. */
function PdfExportForm({ pageIds, task, onSubmit }: PdfExportFormProps) {
  const pageCount = pageIds.length;
  const [firstText, setFirstText] = useState('1');
  const [lastText, setLastText] = useState(String(pageCount));
  const [hasTape, setHasTape] = useState(true);
  const firstNumber = parsePageNumber(firstText, 1, pageCount);
  const lastNumber = parsePageNumber(lastText, firstNumber ?? 1, pageCount);
  const selectedIds = firstNumber && lastNumber ? pageIds.slice(firstNumber - 1, lastNumber) : [];
  const errorMessage = getErrorMessage(task);
  useAnnouncement(errorMessage);

  if (task.status === 'running') {
    return <LabelledProgress label={t(`notes.pdf.steps.${task.step}`)} percent={task.percent} />;
  }

  const getButtonProps = (destination: PdfRequest['destination']) => ({
    label: t(`notes.pdf.${destination}`),
    isDisabled: selectedIds.length === 0,
    onPress: () => onSubmit({ destination, pageIds: selectedIds, hasTape }),
  });
  return (
    <>
      {pageCount > 1 && (
        <Row gap="md" style={styles.range}>
          <Column shouldFill>
            <PageNumberField
              label={t('notes.pdf.firstPage')}
              value={firstText}
              min={1}
              max={pageCount}
              onChangeText={setFirstText}
            />
          </Column>
          <Column shouldFill>
            <PageNumberField
              label={t('notes.pdf.lastPage')}
              value={lastText}
              min={firstNumber ?? 1}
              max={pageCount}
              onChangeText={setLastText}
            />
          </Column>
        </Row>
      )}
      <SwitchRow
        label={t('notes.pdf.tape')}
        hint={t('notes.pdf.tapeHint')}
        isEnabled={hasTape}
        onChange={setHasTape}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="small" color="onWrongContainer">
          {errorMessage}
        </AppText>
      )}
      <Button {...getButtonProps('share')} icon="arrow-up-from-bracket" />
      <Button {...getButtonProps('print')} icon="print" variant="secondary" />
    </>
  );
}

interface PdfExportDialogProps {
  note: Note;
  notebook: NotebookStore;
  onClose(): void;
}

/** Closing it cancels the export. */
export function PdfExportDialog({ note, notebook, onClose }: PdfExportDialogProps) {
  const runtime = useRuntime();
  const [store] = useState(() => createPdfExportStore(runtime, notebook));
  const { task, exportPdf, cancelExport } = useStore(store);
  const pageIds = useStore(notebook, (state) => state.pageIds);
  useEffect(() => cancelExport, [cancelExport]);

  async function submitRequest(request: PdfRequest) {
    if (await exportPdf(note, request)) onClose();
  }

  return (
    <Dialog
      title={t('notes.pdf.title')}
      onClose={onClose}
      isDismissable={task.status !== 'running'}
    >
      <PdfExportForm pageIds={pageIds} task={task} onSubmit={submitRequest} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });

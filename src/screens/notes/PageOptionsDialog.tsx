import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Row } from '../../components/ui/Stack';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { PageCommands } from '../../stores/notes/pageCommands';
import { PageNumberField, parsePageNumber } from './PageNumberField';

interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

function MovePageForm({
  pageIndex,
  pageCount,
  onMove,
}: PagePosition & { onMove(index: number): void }) {
  const [text, setText] = useState(String(pageIndex + 1));
  const pageNumber = parsePageNumber(text, 1, pageCount);
  return (
    <>
      <PageNumberField
        label={t('notes.pages.newNumber')}
        value={text}
        min={1}
        max={pageCount}
        onChangeText={setText}
      />
      <Button
        label={t('notes.pages.move')}
        isDisabled={pageNumber === null}
        onPress={() => pageNumber !== null && onMove(pageNumber - 1)}
      />
    </>
  );
}

interface PageOptionsDialogProps extends PagePosition {
  commands: PageCommands;
  onClose(): void;
}

/** Acts on the current page. Undo reverts each action, so none asks for confirmation. */
export function PageOptionsDialog({ commands, onClose, ...position }: PageOptionsDialogProps) {
  const { pageIndex, pageCount } = position;
  const { showNotice } = useActions('notice');
  const [isMoving, setIsMoving] = useState(false);

  function closeAndRun(command: () => void) {
    onClose();
    command();
  }

  const movePage = (index: number) => closeAndRun(() => commands.movePage(index));

  function deletePage() {
    commands.deletePage();
    showNotice(t('notes.pages.deleted', { number: pageIndex + 1 }));
  }

  return (
    <Dialog title={t('notes.pages.page', { number: pageIndex + 1 })} onClose={onClose}>
      {isMoving ? (
        <MovePageForm {...position} onMove={movePage} />
      ) : (
        <>
          <Button
            icon="plus"
            variant="secondary"
            label={t('notes.pages.insert')}
            onPress={() => closeAndRun(commands.insertPage)}
          />
          <Button
            icon="clone"
            variant="secondary"
            label={t('notes.pages.duplicate')}
            onPress={() => closeAndRun(commands.duplicatePage)}
          />
          {pageCount > 1 && (
            <>
              <Row style={styles.moveButtons}>
                <Button
                  icon="arrow-up"
                  variant="secondary"
                  label={t('notes.pages.moveUp')}
                  isDisabled={pageIndex === 0}
                  onPress={() => movePage(pageIndex - 1)}
                  style={styles.moveButton}
                />
                <Button
                  icon="arrow-down"
                  variant="secondary"
                  label={t('notes.pages.moveDown')}
                  isDisabled={pageIndex === pageCount - 1}
                  onPress={() => movePage(pageIndex + 1)}
                  style={styles.moveButton}
                />
              </Row>
              <Button
                icon="arrow-down-1-9"
                variant="secondary"
                label={t('notes.pages.moveTo')}
                onPress={() => setIsMoving(true)}
              />
              <Button
                icon="trash-can"
                variant="danger"
                label={t('notes.pages.delete')}
                onPress={() => closeAndRun(deletePage)}
              />
            </>
          )}
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexWrap: 'wrap' },
  moveButton: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useWorldActions } from '../../hooks/studio/useWorldActions';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { useWorldSubmission } from '../../hooks/studio/useWorldSubmission';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { ErrorSummary } from './ErrorSummary';
import { SaveStatus } from './SaveStatus';

export function WorldEditorFooter({ editor }: { editor: WorldEditor }): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { submitWorld, pendingSubmission } = useWorldSubmission(editor);
  const runAction = useWorldActions(editor);
  const { draft, savedWorld, isLive, isDirty } = editor;
  const hasLiveChanges = isLive && isDirty;
  const submission = isLive ? 'save' : 'publish';

  return (
    <>
      <ErrorSummary editor={editor} />
      <SaveStatus editor={editor} />
      <Row align="stretch">
        {hasLiveChanges && (
          <Button
            variant="neutral"
            label={t('common.discard')}
            onPress={() => void runAction('discard')}
          />
        )}
        {!hasLiveChanges && draft.checkpoints.length > 0 && (
          <Button
            variant="secondary"
            icon="play"
            label={t('studio.preview')}
            isLoading={pendingSubmission === 'preview'}
            onPress={() => submitWorld('preview')}
            style={styles.button}
          />
        )}
        {(!isLive || isDirty) && (
          <Button
            label={t(`studio.${submission}`)}
            isLoading={pendingSubmission === submission}
            onPress={() => submitWorld(submission)}
            style={styles.button}
          />
        )}
        {savedWorld?.status === 'published' && !isDirty && (
          <Button
            icon="export-variant"
            label={t('common.share')}
            onPress={() => void system.shareLink({ title: draft.title, url: savedWorld.shareUrl })}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

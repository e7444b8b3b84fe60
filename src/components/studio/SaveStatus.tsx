import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useAutosave, type SaveState } from '../../hooks/studio/useAutosave';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import type { IconName } from '../../models/icon';
import { getFailureCode } from '../../services/api/errors';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const STATE_ICONS: Record<SaveState, { name: IconName; color: ColorName }> = {
  saved: { name: 'cloud-check-outline', color: 'success' },
  saving: { name: 'cloud-upload-outline', color: 'textSecondary' },
  unpublished: { name: 'cellphone-check', color: 'textSecondary' },
  incomplete: { name: 'cellphone-check', color: 'textSecondary' },
  offline: { name: 'cloud-off-outline', color: 'textSecondary' },
  failed: { name: 'cloud-alert', color: 'danger' },
};

/** Saves the World automatically and says where the work is kept. */
export function SaveStatus({ editor }: { editor: WorldEditor }): ReactElement | null {
  const { t } = useTranslation();
  const { saveState, saveError, retrySave } = useAutosave(editor);
  const isBlank = !editor.isDirty && !editor.savedWorld;
  const label = t(`studio.saveStates.${isBlank ? 'blank' : saveState}`);
  if (saveState === 'failed' && editor.errors.length === 0) {
    return (
      <Notice
        tone="danger"
        icon={STATE_ICONS.failed.name}
        title={label}
        message={t(`errors.${getFailureCode(saveError)}`)}
        onPress={retrySave}
      />
    );
  }
  return (
    <Row justify="center" gap="xs">
      <Icon {...STATE_ICONS[saveState]} size={16} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

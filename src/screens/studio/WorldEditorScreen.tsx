import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/common/Layout';
import { ListGroup, SectionTitle } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextField } from '../../components/common/TextField';
import { CoverField } from '../../components/studio/CoverField';
import { EditorLoader } from '../../components/studio/EditorLoader';
import { EditorSection } from '../../components/studio/EditorSection';
import { RouteSection } from '../../components/studio/RouteSection';
import { WorldEditorFooter } from '../../components/studio/WorldEditorFooter';
import { WorldStats } from '../../components/studio/WorldStats';
import { useFieldErrors } from '../../hooks/studio/useErrorMessages';
import { useWorldActions } from '../../hooks/studio/useWorldActions';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { useConfig } from '../../hooks/useConfig';
import type { ScreenProps } from '../../navigation/routes';

function WorldForm({ editor }: { editor: WorldEditor }): ReactElement {
  const { t } = useTranslation();
  const rules = useConfig().world;
  const getError = useFieldErrors(editor.errors, null);
  const runAction = useWorldActions(editor);
  const { draft, savedWorld, updateWorld } = editor;
  const status = savedWorld?.status ?? 'draft';

  return (
    <Screen
      title={t(`studio.editorTitles.${status}`)}
      footer={<WorldEditorFooter editor={editor} />}
    >
      <CoverField editor={editor} />
      {savedWorld && <WorldStats world={savedWorld} />}
      <TextField
        label={t('studio.world.title')}
        placeholder={t('studio.world.titlePlaceholder')}
        value={draft.title}
        maxLength={rules.maxTitleLength}
        error={getError('title')}
        onChangeText={(title) => updateWorld({ title })}
      />
      <TextField
        multiline
        label={t('studio.world.description')}
        placeholder={t('studio.world.descriptionPlaceholder')}
        value={draft.description}
        maxLength={rules.maxDescriptionLength}
        error={getError('description')}
        onChangeText={(description) => updateWorld({ description })}
      />
      <RouteSection editor={editor} />
      <EditorSection title={t('studio.world.finishing')}>
        <TextField
          multiline
          label={t('studio.world.epilogue')}
          placeholder={t('studio.world.epiloguePlaceholder')}
          value={draft.epilogue}
          maxLength={rules.maxEpilogueLength}
          error={getError('epilogue')}
          onChangeText={(epilogue) => updateWorld({ epilogue })}
        />
        <Column gap="xs">
          <SectionTitle>{t('studio.world.language')}</SectionTitle>
          <SegmentedControl
            options={[
              { value: 'vi', label: t('worlds.languages.vi') },
              { value: 'en', label: t('worlds.languages.en') },
            ]}
            value={draft.locale}
            onChange={(locale) => updateWorld({ locale })}
          />
        </Column>
      </EditorSection>
      <ListGroup>
        {status === 'published' && (
          <ListRow
            title={t('studio.actions.unpublish.label')}
            onPress={() => void runAction('unpublish')}
          />
        )}
        <ListRow
          isDestructive
          title={t('studio.actions.delete.label')}
          onPress={() => void runAction('delete')}
        />
      </ListGroup>
    </Screen>
  );
}

export function WorldEditorScreen({ route }: ScreenProps<'WorldEditor'>): ReactElement {
  return (
    <EditorLoader worldId={route.params.worldId}>
      {(editor) => <WorldForm editor={editor} />}
    </EditorLoader>
  );
}

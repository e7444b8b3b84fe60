import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { AreaForm } from '../../components/follows/AreaForm';
import { useDeleteFollow, useSaveFollow } from '../../hooks/follows/useFollowMutations';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useOfferPush } from '../../hooks/notifications/usePushPermission';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import type { Follow } from '../../services/api/generated';
import { buildAreaFields } from '../../services/follows/areaFields';

export function AreaEditorScreen({ navigation, route }: ScreenProps<'AreaEditor'>): ReactElement {
  const { t } = useTranslation();
  const follow = route.params?.follow;
  const form = useForm({ defaultValues: buildAreaFields(follow, useNearbyCenter()) });
  const releaseDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const { askConfirmation } = useDialog();
  const offerPush = useOfferPush();
  const save = useSaveFollow(follow?.id);
  const deletion = useDeleteFollow();

  function handleSaved({ label, notify }: Follow): void {
    releaseDiscardGuard();
    navigation.goBack();
    if (notify) void offerPush(label);
  }

  function handleDeleted(): void {
    releaseDiscardGuard();
    navigation.popTo('Tabs', { screen: 'Following' });
  }

  async function confirmDeletion({ id, label }: Follow): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('follows.editor.deleteTitle', { label }),
      message: t('follows.editor.deleteMessage'),
      confirmLabel: t('follows.editor.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onSuccess: handleDeleted });
  }

  const submitForm = form.handleSubmit((fields) => save.mutate(fields, { onSuccess: handleSaved }));

  return (
    <Screen
      header="close"
      title={t(follow ? 'follows.edit' : 'follows.add')}
      hasOwnScroll
      footer={
        <Button
          label={t(follow ? 'common.save' : 'follows.editor.create')}
          isLoading={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <AreaForm form={form}>
        {follow && (
          <Button
            variant="destructive"
            label={t('follows.editor.delete')}
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion(follow)}
          />
        )}
      </AreaForm>
    </Screen>
  );
}

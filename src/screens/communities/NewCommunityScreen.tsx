import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { Card } from '../../components/common/Layout';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { CommunityCover } from '../../components/communities/CommunityCover';
import {
  useCreateCommunity,
  type CommunityFields,
} from '../../hooks/communities/useCreateCommunity';
import { useConfig } from '../../hooks/useConfig';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import {
  COMMUNITY_ICONS,
  COMMUNITY_KINDS,
  getCommunityHue,
} from '../../services/communities/communityStyle';

const COVER_HEIGHT = 124;

export function NewCommunityScreen({ navigation }: ScreenProps<'NewCommunity'>): ReactElement {
  const { t } = useTranslation();
  const rules = useConfig().community;
  const [id] = useState(randomUUID);
  const { control, formState, handleSubmit, setError } = useForm<CommunityFields>({
    defaultValues: { id, name: '', kind: 'interest', description: '' },
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);
  const creation = useCreateCommunity(setError);

  function openCommunity(): void {
    releaseDiscardGuard();
    navigation.replace('Community', { communityId: id });
  }

  const submitForm = handleSubmit((fields) =>
    creation.mutate(fields, { onSuccess: openCommunity }),
  );

  return (
    <Screen
      header="close"
      title={t('communities.add')}
      footer={
        <Button
          label={t('communities.form.create')}
          isLoading={creation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Card isFlush>
        <CommunityCover community={{ id, kind }} height={COVER_HEIGHT} />
      </Card>
      <FormTextField
        control={control}
        name="name"
        label={t('communities.form.name')}
        placeholder={t(`communities.form.namePlaceholders.${kind}`)}
        minLength={rules.minNameLength}
        maxLength={rules.maxNameLength}
        returnKeyType="done"
      />
      <ListGroup title={t('communities.form.kind')}>
        {COMMUNITY_KINDS.map((option) => (
          <ListRow
            key={option}
            icon={COMMUNITY_ICONS[option]}
            hue={option === kind ? getCommunityHue(id) : 'gray'}
            title={t(`communities.kinds.${option}`)}
            subtitle={t(`communities.form.kindDetails.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="description"
        label={t('communities.form.description')}
        placeholder={t('communities.form.descriptionPlaceholder')}
        hint={t('communities.form.publicHint')}
        maxLength={rules.maxDescriptionLength}
        multiline
      />
    </Screen>
  );
}

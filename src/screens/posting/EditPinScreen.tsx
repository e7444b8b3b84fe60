import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { EditPinForm } from '../../components/posting/EditPinForm';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ScreenProps } from '../../navigation/routes';
import { getPinOptions } from '../../services/api/generated/@tanstack/react-query.gen';

export function EditPinScreen({ route }: ScreenProps<'EditPin'>): ReactElement {
  const { pinId, pickedPoint } = route.params;
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { data: pin, error, refetch } = useQuery(getPinOptions({ client, path: { id: pinId } }));
  if (pin) return <EditPinForm pin={pin} pickedPoint={pickedPoint} />;
  return (
    <Screen title={t('posting.editTitle')} header="close">
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={166} />
          <SkeletonBlock height={170} />
          <SkeletonBlock height={212} />
        </Skeleton>
      )}
    </Screen>
  );
}

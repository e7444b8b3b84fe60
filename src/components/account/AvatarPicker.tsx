import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';

interface AvatarPickerProps {
  displayName: string;
  avatarUrl: string | null;
  /** Null removes the avatar. */
  onChange: (photo: LocalPhoto | null) => void;
}

export function AvatarPicker({ onChange, ...person }: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker();
  return (
    <Card align="center" gap="lg">
      <Avatar person={person} size={120} />
      <Row isWrapping justify="center">
        <Button
          label={t(person.avatarUrl ? 'account.changePhoto' : 'account.addPhoto')}
          icon="camera"
          variant="secondary"
          isCompact
          onPress={() => void pickPhoto().then((photo) => photo && onChange(photo))}
        />
        {person.avatarUrl !== null && (
          <Button
            label={t('account.removePhoto')}
            variant="neutral"
            isCompact
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Card>
  );
}

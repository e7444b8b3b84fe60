import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollows } from '../../hooks/follows/useFollows';
import { useSettingSwitch } from '../../hooks/notifications/useSettingSwitch';
import { useConfig } from '../../hooks/useConfig';
import type { NotificationSettings } from '../../services/api/generated';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/ListRow';
import { AreaNotifyRow } from '../follows/AreaNotifyRow';

export function NotificationSwitches({
  settings,
}: {
  settings: NotificationSettings;
}): ReactElement {
  const { t } = useTranslation();
  const minutes = useConfig().follow.notificationIntervalMinutes;
  const follows = useFollows().data ?? [];
  const areasSwitch = useSettingSwitch(settings, 'areas');
  const commentsSwitch = useSettingSwitch(settings, 'comments');
  return (
    <>
      <ListGroup title={t('notifications.settings.kinds')}>
        <SwitchRow
          {...areasSwitch}
          icon="map-marker-radius"
          hue="blue"
          title={t('notifications.settings.areas')}
          subtitle={t('notifications.settings.areasDetail', { minutes })}
        />
        <SwitchRow
          {...commentsSwitch}
          icon="comment-text"
          hue="green"
          title={t('notifications.settings.comments')}
          subtitle={t('notifications.settings.commentsDetail')}
        />
      </ListGroup>
      {areasSwitch.isOn && follows.length > 0 && (
        <ListGroup title={t('notifications.settings.byArea')}>
          {follows.map((follow) => (
            <AreaNotifyRow key={follow.id} follow={follow} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

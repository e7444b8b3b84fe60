import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const OPTIONS = [
  { key: 'visible', invisible: false, icon: 'radar', hue: 'green' },
  { key: 'invisible', invisible: true, icon: 'incognito', hue: 'indigo' },
] as const;

/** Saves the choice between visible and Invisible, which sets the user's `hasChosenVisibility`. */
export function VisibilityChoice(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate, isPending, variables } = useUpdateProfile();
  return (
    <Column gap="sm">
      {OPTIONS.map(({ key, invisible, icon, hue }) => (
        <ListGroup key={key}>
          <ListRow
            leading={<IconDisc icon={icon} hue={hue} size={48} isSolid />}
            title={t(`account.visibility.${key}.title`)}
            subtitle={t(`account.visibility.${key}.message`)}
            trailing={
              isPending && variables.invisible === invisible ? (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
              ) : undefined
            }
            onPress={() => mutate({ invisible })}
          />
        </ListGroup>
      ))}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('account.visibility.footer')}
      </Text>
    </Column>
  );
}

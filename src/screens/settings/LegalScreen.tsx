import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../components/common/Illustration';
import { Card, Column } from '../../components/common/Layout';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { LegalSkeleton } from '../../components/settings/LegalSkeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { getLegalDocumentOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { formatDate } = useFormatter();
  const locale = useLocale();
  const query = useQuery({
    ...getLegalDocumentOptions({ client, path: { document }, query: { locale } }),
    ...PERSISTED_QUERY,
  });
  return (
    <Screen title={t(`settings.legal.${document}`)}>
      <QueryView query={query} skeleton={<LegalSkeleton />}>
        {({ summary, updatedOn, sections }) => (
          <>
            <Column align="center" gap="sm">
              <Illustration
                icon={document === 'privacy' ? 'shield-lock' : 'handshake'}
                hue="blue"
                scale={0.75}
              />
              <Text variant="headline" isCentered>
                {summary}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('settings.legal.updated', { date: formatDate(updatedOn) })}
              </Text>
            </Column>
            {sections.map(({ heading, paragraphs }) => (
              <Card key={heading} gap="sm">
                <Text role="heading" variant="headline">
                  {heading}
                </Text>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} selectable color="textSecondary">
                    {paragraph}
                  </Text>
                ))}
              </Card>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

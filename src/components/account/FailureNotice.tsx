import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../services/api/errors';
import { Notice } from '../common/Notice';

export function FailureNotice({ code }: { code: FailureCode }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="danger" icon="alert-circle" title={t(`errors.${code}`)} />;
}

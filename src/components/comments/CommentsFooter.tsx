import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinPhase } from '../../hooks/pins/usePin';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { Pin } from '../../services/api/generated';
import { isOpenPhase } from '../../services/pins/pinState';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { CommentComposer } from './CommentComposer';

interface CommentsFooterProps {
  pin: Pin;
  autoFocus?: boolean;
}

/** The composer, or the reason why there is none. */
export function CommentsFooter({ pin, autoFocus }: CommentsFooterProps): ReactElement {
  const { t } = useTranslation();
  const phase = usePinPhase(pin);
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useSignInGate();
  if (!isOpenPhase(phase)) return <Notice icon="lock-outline" title={t('pins.comments.closed')} />;
  if (!isSignedIn)
    return <Button label={t('pins.comments.signIn')} onPress={() => requireSignIn()} />;
  return <CommentComposer pinId={pin.id} autoFocus={autoFocus} />;
}

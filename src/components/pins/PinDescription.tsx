import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_STYLES } from '../../constants/categories';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FloodDepthPicture } from '../hazards/FloodDepthPicture';

const PICTURE_SIZE = 48;

interface FactProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

function Fact({ picture, title, detail }: FactProps): ReactElement {
  return (
    <Row accessible gap="md">
      {picture}
      <Column isFlexible>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** The flood depth, the event time and the text, of which a pin can have any or none. */
export function PinDescription({ pin }: { pin: Pin }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatter();
  const now = useNow();
  const { floodDepth, floodDepthAt, eventAt, body } = pin;
  if (!floodDepth && !eventAt && !body) return null;

  return (
    <Card gap="sm">
      {floodDepth !== null && (
        <Fact
          picture={<FloodDepthPicture depth={floodDepth} size={PICTURE_SIZE} />}
          title={t(`hazards.depths.${floodDepth}.title`)}
          detail={joinDetails(
            t(`hazards.depths.${floodDepth}.advice`),
            floodDepthAt && t('hazards.depthAge', { age: formatAge(floodDepthAt, now) }),
          )}
        />
      )}
      {eventAt !== null && (
        <Fact
          picture={
            <IconDisc
              icon="calendar-clock"
              hue={CATEGORY_STYLES[pin.category].hue}
              size={PICTURE_SIZE}
              isSquare
            />
          }
          title={formatDateTime(eventAt, now)}
          detail={t('pins.eventTime')}
        />
      )}
      {body !== '' && <Text selectable>{body}</Text>}
    </Card>
  );
}

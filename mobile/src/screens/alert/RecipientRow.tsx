import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { StatusBadge, type StatusBadgeProps } from '../../components/StatusBadge';
import type { Recipient } from '../../domain/recipient';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

interface RecipientRowProps {
  recipient: Recipient;
  detail: string;
  badge: StatusBadgeProps;
}

export function RecipientRow({ recipient, detail, badge }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, number } = recipient;
  const isNarrow = useIsNarrowLayout();
  const avatar =
    name === null ? <IconTile icon="plus" tone="critical" isRound /> : <Avatar name={name} />;
  return (
    <View accessible role="listitem">
      <Row
        leading={isNarrow ? undefined : avatar}
        title={name ?? t('alert.emergencyRecipient', { number })}
        subtitle={detail}
        trailing={<StatusBadge {...badge} />}
      />
    </View>
  );
}

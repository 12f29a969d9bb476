import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { useAppSelector } from '../../store/hooks';

export function AccountCard(): ReactElement | null {
  const { t } = useTranslation();
  const user = useAppSelector(state => state.session.user);
  if (!user) return null;
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={UserRound} size={48} />
        <Column isFlexible>
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText color="textSecondary">{t(`settings.roles.${user.role}`)}</AppText>
        </Column>
      </Row>
      {!user.approved && <Banner tone="error" title={t('errors.account_not_approved')} />}
    </Card>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Stack';

interface SettingsCardProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function SettingsCard({ icon, title, children }: SettingsCardProps): ReactElement {
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} size={34} />
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

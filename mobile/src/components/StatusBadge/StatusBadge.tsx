import type { ProjectStatus } from '@ovoo/core';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../Badge';
import { RecordingDot } from '../RecordingDot';

const STATUS_APPEARANCES: Record<ProjectStatus, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'neutral', icon: CircleDashed },
  recording: { tone: 'primary', children: <RecordingDot /> },
  paused: { tone: 'warning', icon: Pause },
  ended: { tone: 'neutral', icon: Flag },
};

interface StatusBadgeProps {
  status: ProjectStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

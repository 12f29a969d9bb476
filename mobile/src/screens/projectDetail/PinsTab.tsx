import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FAB, FAB_CLEARANCE } from '../../components/FAB';
import { Column } from '../../components/Stack';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { PinList } from '../pins/PinList';
import type { ProjectDayProps } from '../map/useProjectDay';

export function PinsTab({ projectDay }: ProjectDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { projectId, localDate } = projectDay;
  return (
    <Column isFlexible>
      <PinList
        filter={{ projectId, localDate }}
        variant="project"
        bottomClearance={FAB_CLEARANCE}
        emptyState={
          <EmptyState
            icon={MapPin}
            title={t(localDate ? 'pins.list.emptyDayTitle' : 'pins.list.emptyTitle')}
            message={t('pins.list.emptyProjectMessage')}
          />
        }
      />
      <FAB
        icon={MapPinPlus}
        label={t('pins.addPin')}
        onPress={() => navigation.navigate('PinEditor', { projectId, localDate })}
      />
    </Column>
  );
}

import type { ProjectListItem } from '../../database/projectRepository';
import type { ProjectDay } from '../map/useProjectDay';

export interface ProjectTabProps {
  project: ProjectListItem;
  projectDay: ProjectDay;
}

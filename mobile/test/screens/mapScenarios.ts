import { range } from 'es-toolkit';
import type { MultiLineString, Point } from 'geojson';
import { createScreenPhone } from './createScreenPhone';
import { getViewProps } from './fakeViews';
import type { ScreenPhone } from './ScreenPhone';

/** The phone is not rendered yet. */
export async function createProjectScenario({ isRecording = false } = {}) {
  const phone = await createScreenPhone();
  const { id: projectId } = await phone.createProject();
  if (isRecording) await phone.user.recorder.start(projectId);
  return { phone, projectId };
}

export async function openProject(phone: ScreenPhone, name = 'Gobi Day Tour') {
  await phone.render();
  await phone.press(new RegExp(`^${name}, 2026`));
}

/** Fixes 111.2 m apart, heading north. */
export function createFixes(fixCount: number, startLat = 43.57) {
  return range(fixCount).map(index => ({ lat: startLat + index * 0.001 }));
}

export function getSource(sourceId: string) {
  return getViewProps('MapView').sources.find(source => source.id === sourceId)!;
}

/** Returns the latitude of every point and vertex of the sources. */
export function listLatitudes(...sourceIds: string[]) {
  return sourceIds
    .flatMap(sourceId => getSource(sourceId).data.features)
    .map(feature => feature.geometry as Point | MultiLineString)
    .flatMap(({ type, coordinates }) => (type === 'Point' ? [coordinates] : coordinates.flat()))
    .map(([, lat]) => lat);
}

export async function getProjectStatus(phone: ScreenPhone, projectId: string) {
  return (await phone.user.projects.findProject(projectId))?.status;
}

export function listStoredPins(phone: ScreenPhone) {
  return phone.user.pins.listPins({ limit: 100 });
}

/** Opens the editor of a new pin while the phone records at latitude 43.571. */
export async function openNewPin() {
  const scenario = await createProjectScenario({ isRecording: true });
  await scenario.phone.device.emitFixes(createFixes(2));
  await openProject(scenario.phone);
  await scenario.phone.press('핀 추가');
  return scenario;
}

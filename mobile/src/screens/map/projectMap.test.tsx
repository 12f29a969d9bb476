import { screen } from '@testing-library/react-native';
import { getViewProps } from '../../../test/screens/fakeViews';
import {
  createFixes,
  createProjectScenario,
  getSource,
  listLatitudes,
  openProject,
} from '../../../test/screens/mapScenarios';
import type { ScreenPhone } from '../../../test/screens/ScreenPhone';

const mockHandleListRender = jest.fn();

// The real list, inside a profiler that observes it and its rows.
jest.mock('@shopify/flash-list', () => {
  const { Profiler } = jest.requireActual('react');
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return {
    FlashList: (props: object) => (
      <Profiler id="list" onRender={mockHandleListRender}>
        <FlashList {...props} />
      </Profiler>
    ),
  };
});

function getCameraTarget() {
  return getViewProps('MapView').cameraTarget;
}

function getLatitudeRange(...sourceIds: string[]) {
  const latitudes = listLatitudes(...sourceIds);
  return [Math.min(...latitudes), Math.max(...latitudes)];
}

function pressPinFeature(phone: ScreenPhone, lat: number, properties: Record<string, unknown>) {
  const press = { sourceId: 'pins', position: { lat, lng: 104.42 }, properties };
  return phone.runAction(() => getViewProps('MapView').onFeaturePress!(press));
}

/** Points and a pin on September 1 and on September 2. The phone is still recording. */
async function openTwoDayProject() {
  const { phone, projectId } = await createProjectScenario();
  for (const [time, lat] of [
    ['2026-09-01T02:00Z', 43.57],
    ['2026-09-02T02:00Z', 43.67],
  ] as const) {
    phone.device.clock.setTime(Date.parse(time));
    await phone.user.recorder.start(projectId);
    await phone.device.emitFixes(createFixes(3, lat));
    await phone.createPin(projectId, { position: { lat, lng: 104.42 }, memo: `at ${lat}` });
  }
  await openProject(phone);
  return { phone, projectId };
}

describe('day filter', () => {
  test('the selected day filters the map, the figures and the pins tab, and carries into full screen and back', async () => {
    const { phone } = await openTwoDayProject();
    expect(screen.getByLabelText('거리: 0.4 km')).toBeOnTheScreen();

    await phone.press('9월 2일', 'radio');
    expect(getLatitudeRange('route', 'route-tail', 'pins')).toEqual([43.67, 43.672]);
    expect(screen.getByLabelText('거리: 0.2 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('핀: 1')).toBeOnTheScreen();

    await phone.press('전체 화면');
    expect(listLatitudes('pins')).toEqual([43.67]);
    await phone.press('9월 1일', 'radio');
    expect(listLatitudes('route-endpoints')).toEqual([43.57, 43.572]);
    await phone.press('닫기');
    await phone.press('핀', 'tab');
    expect(screen.getByText(/^at /)).toHaveTextContent('at 43.57');
  });

  test('a pin that is added while an earlier day is selected selects its own day', async () => {
    const { phone } = await openTwoDayProject();
    await phone.press('9월 1일', 'radio');
    await phone.press('핀 추가');
    await phone.press('식사', 'radio');
    await phone.press('저장');
    expect(listLatitudes('pins')).toEqual([43.67, 43.672]);
  });

  test('a date with only a pin has a chip, and deleting that pin selects all days', async () => {
    const { phone, projectId } = await createProjectScenario();
    await phone.createPin(projectId);
    const pin = await phone.createPin(projectId, { localDate: '2026-09-03' });
    await openProject(phone);
    await phone.press('9월 3일', 'radio');
    await phone.runAction(() => phone.user.pins.deletePin(pin.id));
    expect(screen.queryByLabelText('9월 3일')).toBeNull();
    expect(screen.getByLabelText('전체')).toBeChecked();
  });
});

describe('map', () => {
  test('regression 16: offline, the route and a pin are drawn from bundled resources on the plain background', async () => {
    const { phone, projectId } = await createProjectScenario({ isRecording: true });
    await phone.setConnected(false);
    await phone.device.emitFixes(createFixes(3));
    await phone.createPin(projectId);
    await openProject(phone);

    const { backgroundColor, images, sources } = getViewProps('MapView');
    expect(backgroundColor).toBe('#e2eae2');
    expect(getLatitudeRange('route', 'route-tail')).toEqual([43.57, 43.572]);
    expect(getSource('pins').data.features).toMatchObject([{ properties: { categoryId: 'meal' } }]);
    expect(images).toHaveProperty('marker_meal');
    expect(JSON.stringify(sources)).not.toMatch(/text-field|:\/\//);
  });

  test('each tap on + adds one zoom level, even while the previous animation is interrupted', async () => {
    const { phone, projectId } = await createProjectScenario();
    await phone.createPin(projectId);
    await openProject(phone);
    const { center, zoom } = getCameraTarget();

    await phone.press('확대');
    await phone.runAction(() =>
      getViewProps('MapView').onCameraIdle!({ center: center!, zoom: zoom + 0.4 }),
    );
    await phone.press('확대');
    expect(getCameraTarget().zoom).toBe(zoom + 2);

    await phone.runAction(() => {
      getViewProps('MapView').onCameraGesture!();
      getViewProps('MapView').onCameraIdle!({ center: center!, zoom: 10 });
    });
    expect(screen.getByLabelText('축척 5 km')).toBeOnTheScreen();
    await phone.press('축소');
    expect(getCameraTarget()).toMatchObject({ center: undefined, zoom: 9 });
  });

  test('the camera follows a recording until the user pans, and again on request', async () => {
    const { phone } = await createProjectScenario({ isRecording: true });
    const moveTo = (lat: number) => phone.runAction(() => phone.device.emitFixes([{ lat }]));
    await phone.device.emitFixes(createFixes(3));
    await openProject(phone);
    const initialZoom = getCameraTarget().zoom;
    await moveTo(43.585);
    expect(getCameraTarget().zoom).toBeLessThan(initialZoom);

    await phone.press('확대');
    await moveTo(43.59);
    const followTarget = getCameraTarget();
    expect(followTarget.center?.lat).toBe(43.59);

    await phone.runAction(() => getViewProps('MapView').onCameraGesture!());
    await moveTo(43.595);
    expect(getCameraTarget()).toBe(followTarget);

    await phone.press('현재 위치 따라가기');
    await moveTo(43.6);
    expect(getCameraTarget().center?.lat).toBe(43.6);
  });

  test('a cluster zooms to its pins, and the card steps through pins at one position and opens the editor', async () => {
    const { phone, projectId } = await createProjectScenario();
    const pin = await phone.createPin(projectId, { memo: 'dinner' });
    await phone.createPin(projectId, { memo: 'ger camp' });
    await phone.createPin(projectId, { position: { lat: 45, lng: 104.42 } });
    await openProject(phone);
    await phone.press('전체 화면');

    await pressPinFeature(phone, 43.57, { cluster: true, point_count: 2 });
    expect(getCameraTarget()).toMatchObject({ center: { lat: expect.closeTo(43.57) }, zoom: 16 });
    await pressPinFeature(phone, 43.57, { id: pin.id });
    expect(screen.getByText('dinner')).toBeOnTheScreen();
    await phone.press('같은 위치의 다음 핀 (1/2)');
    await phone.press(/ger camp/);
    expect(screen.getByLabelText('메모')).toHaveDisplayValue('ger camp');
  });
});

describe('rendering', () => {
  test('a new fix replaces only the route tail and renders no list', async () => {
    const { phone } = await openTwoDayProject();
    await phone.runAction(() => phone.setConnected(false));
    // The first unsynced point changes the project's sync icon, which is in a list.
    await phone.runAction(() => phone.device.emitFixes([{ lat: 43.6725 }]));
    await phone.press('핀', 'tab');
    await phone.press('경로', 'tab');
    const [routeData, pinData] = [getSource('route').data, getSource('pins').data];
    expect(mockHandleListRender).toHaveBeenCalled();
    mockHandleListRender.mockClear();

    await phone.runAction(() => phone.device.emitFixes(createFixes(2, 43.673), 10_000));
    expect(getLatitudeRange('route-tail')).toEqual([43.67, 43.674]);
    expect(getSource('route').data).toBe(routeData);
    expect(getSource('pins').data).toBe(pinData);
    expect(mockHandleListRender).not.toHaveBeenCalled();
  });

  test('nothing renders in the background, and the screen is current on return', async () => {
    const { phone } = await openTwoDayProject();
    await phone.runAction(() => phone.device.advanceTime(7_000));
    expect(screen.getByText('±5 m · 7초 전')).toBeOnTheScreen();
    await phone.runAction(() => phone.device.setForeground(false));
    const expectedCommitCount = phone.commitCount;

    await phone.runAction(() => phone.device.emitFixes(createFixes(10, 43.673)));
    await phone.runAction(() => phone.device.advanceTime(6 * 60_000));
    expect(phone.commitCount).toBe(expectedCommitCount);

    await phone.runAction(() => phone.device.setForeground(true));
    expect(screen.getByLabelText('거리: 1.6 km')).toBeOnTheScreen();
    expect(screen.getByText('±5 m · 6분 전')).toBeOnTheScreen();
    expect(screen.getByText(/GPS 신호가 없어/)).toBeOnTheScreen();
  });
});

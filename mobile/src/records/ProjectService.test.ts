import { createPhoneWithProject } from '../../test/syncScenarios';

it('lists projects newest first, with pin count and sync state, and filters by status', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  await phone.user.recorder.start(projectId);
  await phone.createPin(projectId);
  await phone.user.pins.deletePin((await phone.createPin(projectId)).id);
  await device.advanceTime(2_000);
  await phone.createProject({ name: ' Altai ' });

  expect(await phone.user.projects.listProjects({ limit: 10 })).toMatchObject([
    { name: 'Altai', status: 'draft', pinCount: 0, syncState: 'pending' },
    { id: projectId, status: 'recording', pinCount: 1, syncState: 'synced' },
  ]);
  expect(await phone.user.projects.listProjects({ limit: 10, status: 'draft' })).toMatchObject([
    { name: 'Altai' },
  ]);
});

it('changes only the name and note of an ended project', async () => {
  const { phone, projectId } = await createPhoneWithProject();
  await phone.user.recorder.start(projectId);
  await phone.user.recorder.stop(projectId);
  const fields = {
    name: 'Altai',
    note: 'Тэмдэглэл',
    startDate: '2027-01-01',
    endDate: '2027-01-02',
  };
  expect(await phone.user.projects.updateProject(projectId, fields)).toMatchObject({
    ...fields,
    status: 'ended',
    startDate: '2026-09-01',
    endDate: '2026-09-03',
  });
});

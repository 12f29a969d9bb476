import fc from 'fast-check';
import { createJpeg, createPng } from '../../../mobile/test/testFiles';
import { applyEdit } from '../ReferenceModel';
import {
  addCreatedRecord,
  createRecord,
  defineDeletion,
  defineUserOperation,
  recordIndex,
  selectRecord,
  writeVersion,
} from './defineOperation';

export const createPin = defineUserOperation(
  6,
  { photoCount: fc.nat(2) },
  async (context, { photoCount }) => {
    const { simulation, phone, replica, now } = context;
    const sequenceNumber = simulation.getNextSequenceNumber();
    const project = selectRecord(replica.listRecords('projects'), sequenceNumber);
    if (!project) return;
    const position = { lat: 43.57, lng: 104.42 };
    const fields = {
      categoryId: 'meal',
      memo: `Хоол ${sequenceNumber}`,
      localDate: '2026-09-02',
    } as const;
    const draft = await phone.createPinDraft(project.id, { ...fields, position });
    const ids = { id: draft.pinId, projectId: project.id };
    const pin = { ...ids, ...fields, ...position, createdAt: now, updatedAt: now };
    const widths = Array.from({ length: photoCount }, () => simulation.getNextSequenceNumber());
    const photos = await Promise.all(widths.map(width => createJpeg({ width })));

    if (!(await writeVersion(context, 'pins', pin, () => phone.savePin(draft, photos)))) return;
    // The pin and its photos are one write, so a kill cannot separate them.
    for (const width of widths) {
      addCreatedRecord(context, 'photos', { pinId: pin.id, width, takenAt: now });
    }
  },
);

export const editPin = defineUserOperation(
  8,
  {
    index: recordIndex,
    categoryId: fc.constantFrom('meal', 'hazard'),
    lat: fc.constantFrom(43.57, 43.67),
  },
  async (context, { index, categoryId, lat }) => {
    const { simulation, phone, replica, now } = context;
    const base = selectRecord(replica.listRecords('pins'), index);
    if (!base) return;
    const fields = { categoryId, memo: `점심 ${simulation.getNextSequenceNumber()}` };
    await writeVersion(context, 'pins', applyEdit(base, { ...fields, lat }, now), () =>
      phone.editPin(base.id, { ...fields, position: { lat, lng: base.lng } }),
    );
  },
);

export const deletePin = defineDeletion(2, 'pins', (phone, { id }) =>
  phone.user.pins.deletePin(id),
);

export const attachPhoto = defineUserOperation(
  3,
  { index: recordIndex },
  async (context, { index }) => {
    const { simulation, phone, replica, now } = context;
    const pin = selectRecord(replica.listRecords('pins'), index);
    if (!pin) return;
    const photoCount = replica.listRecords('photos').filter(photo => photo.pinId === pin.id).length;
    if (photoCount >= 10) return;
    const width = simulation.getNextSequenceNumber();
    const photo = await createJpeg({ width });
    await createRecord(context, 'photos', { pinId: pin.id, width, takenAt: now }, () =>
      phone.editPin(pin.id, {}, [photo]),
    );
  },
);

export const removePhoto = defineDeletion(3, 'photos', (phone, { id, pinId }) =>
  phone.editPin(pinId, { removedPhotoIds: [id] }),
);

export const attachDocument = defineUserOperation(
  3,
  { index: recordIndex },
  async (context, { index }) => {
    const { simulation, phone, replica } = context;
    const project = selectRecord(replica.listRecords('projects'), index);
    if (!project || replica.user.account.role !== 'staff') return;
    const width = simulation.getNextSequenceNumber();
    const file = await createPng({ width });
    const document = { projectId: project.id, title: `확정서 ${width}`, bytes: file.length };
    phone.device.documentPicker.enqueueSelection(file, `${document.title}.png`);
    await createRecord(context, 'documents', document, () =>
      phone.user.documents.attachDocument(project.id),
    );
  },
);

export const removeDocument = defineDeletion(2, 'documents', (phone, { id }) =>
  phone.user.documents.removeDocument(id),
);

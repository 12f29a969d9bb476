import type { Pin, Position, Project } from '@ovoo/core';
import { v7 as generateUuid } from 'uuid';
import type { Database } from '../database/Database';
import { listPinDrafts, type PinDraft, upsertPinDraft } from '../database/pinDraftRepository';
import { pinTable } from '../database/pinRepository';
import type { Clock } from '../device';
import { getLocalDate } from './localDate';
import { commitPinDraft, findEditedPin } from './pinDraftWrites';
import { requireProject } from './projectWrites';
import { discardPinDraft } from './versionStorage';

export interface NewPinOptions {
  projectId: string;
  /** Null when the user must set the position on the map. */
  position: Position | null;
  /** Whether this device is recording the project. */
  isRecording: boolean;
  /** The selected day chip; null for "All". */
  selectedDate: string | null;
}

function clampToTourDates(date: string, { startDate, endDate }: Project): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

/** The pin editor's life cycle. A stored draft survives process death. */
export class PinDraftService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Stores nothing. */
  async createDraft({
    projectId,
    position,
    isRecording,
    selectedDate,
  }: NewPinOptions): Promise<PinDraft> {
    const project = await requireProject(this.database, projectId);
    const today = getLocalDate(this.clock, this.clock.getTimeMs());
    const localDate = isRecording ? today : (selectedDate ?? clampToTourDates(today, project));
    return {
      pinId: generateUuid(),
      projectId,
      isNew: true,
      localDate,
      categoryId: null,
      position,
      memo: '',
      removedPhotoIds: [],
    };
  }

  /** Resolves to the pin's stored draft, else to its saved values, else to null. Stores nothing. */
  async openDraft(pinId: string): Promise<PinDraft | null> {
    const storedDraft = (await listPinDrafts(this.database)).find(draft => draft.pinId === pinId);
    if (storedDraft) return storedDraft;
    const pin = await pinTable.findVersion(this.database, pinId);
    if (!pin || pin.deleted) return null;
    const { projectId, localDate, categoryId, lat, lng, memo } = pin;
    return {
      pinId,
      projectId,
      isNew: false,
      localDate,
      categoryId,
      position: { lat, lng },
      memo,
      removedPhotoIds: [],
    };
  }

  async findLatestDraft(): Promise<PinDraft | null> {
    const [draft] = await listPinDrafts(this.database);
    return draft ?? null;
  }

  storeDraft(draft: PinDraft): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await findEditedPin(transaction, draft);
      await upsertPinDraft(transaction, draft);
    });
  }

  discardDraft(pinId: string): Promise<void> {
    return this.database.runTransaction(transaction => discardPinDraft(transaction, pinId));
  }

  savePin(draft: PinDraft): Promise<Pin> {
    return this.database.runTransaction(transaction =>
      commitPinDraft(transaction, draft, this.clock.getTimeMs()),
    );
  }
}

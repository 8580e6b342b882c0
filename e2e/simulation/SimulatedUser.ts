import { createHash, randomUUID } from 'node:crypto';
import { buildLocalRecord } from '../../dev/fakes/api/builders';
import type {
  InsightFields,
  PhotoFields,
  RecordType,
  RecordWrite,
  StoreFields,
  VisitFields,
} from '../../frontend/src/services/sync/recordTypes';
import {
  addDaysToDate,
  toBusinessDate,
  toTimestamp,
} from '../../frontend/src/utils/dates';
import { COMPARED_FIELDS, createModel, type ModelRecord } from './model';
import type { Random } from './Random';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Account } from './SimulationServer';

/** A 4 × 4 px PNG. Decoders ignore the bytes that are appended to make each photo unique. */
const IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAAECAIAAAAmkwkpAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQI12P4z8AARwzEcQCukw/xGzZNBAAAAABJRU5ErkJggg==',
  'base64',
);

function createPhotoBytes(photoId: string): Buffer<ArrayBuffer> {
  return Buffer.concat([IMAGE, Buffer.from(photoId)]);
}

function toModelRecord(type: RecordType, fields: object): ModelRecord {
  const record = Object.fromEntries<unknown>(
    Object.entries(fields).filter(([name]) =>
      COMPARED_FIELDS[type].includes(name),
    ),
  );
  if ('photoIds' in fields) {
    record.photos = (fields as PhotoFields).photoIds.map((photoId) =>
      createHash('sha256').update(createPhotoBytes(photoId)).digest('hex'),
    );
  }
  return record;
}

/** Makes random changes that are valid according to `model`, on the phone and in `model` alike. */
export class SimulatedUser {
  readonly model = createModel();
  writeCount = 0;
  private undoLastWrite: (() => Promise<void>) | null = null;
  private readonly capturedAt = toTimestamp(new Date());
  private readonly today = toBusinessDate(this.capturedAt);

  constructor(
    readonly account: Account,
    private readonly phone: SimulatedPhone,
    private readonly random: Random,
    private readonly logEvent: (message: string) => void,
  ) {}

  async changeAttendance(): Promise<void> {
    const date = this.pickDate();
    const status = this.random.pickItem([
      'leave',
      'weekoff',
      'present',
      null,
    ] as const);
    if (
      this.model.attendance.get(date)?.status === 'present' ||
      (status === 'present' && date !== this.today)
    ) {
      return;
    }
    await this.writeRecords(
      'attendance',
      status
        ? {
            save: [
              buildLocalRecord('attendance', {
                date,
                status,
                markedAt: this.capturedAt,
              }),
            ],
          }
        : { delete: [date] },
    );
    if (status === 'present') {
      this.undoLastWrite = null;
    }
  }

  async addVisit(): Promise<void> {
    const visit = this.buildVisit(
      this.random.pickItem(this.account.retailerIds),
    );
    if (visit) {
      await this.writeRecords('visit', { save: [visit] });
    }
  }

  async editVisit(): Promise<void> {
    const [key, visit] =
      this.random.pickItem(
        [...this.model.visit].filter(
          ([, { status }]) => status !== 'rescheduled',
        ),
      ) ?? [];
    if (!key || !visit) {
      return;
    }
    const statusChangedAt = this.capturedAt;
    const updateVisit = (
      changes: Partial<VisitFields>,
      save: VisitFields[] = [],
    ): Promise<void> =>
      this.writeRecords('visit', { save, update: [{ key, changes }] });
    const edit = this.random.pickItem([
      'reorder',
      'finish',
      'move',
      'reschedule',
    ] as const);
    const newVisit =
      visit.status === 'planned' ? this.buildVisit(visit.partyId) : null;

    if (edit === 'move' && newVisit) {
      await updateVisit({ date: newVisit.date });
    } else if (edit === 'reschedule' && newVisit) {
      await updateVisit(
        {
          status: 'rescheduled',
          rescheduledToDate: newVisit.date,
          statusChangedAt,
        },
        [newVisit],
      );
    } else if (edit === 'finish' && visit.date === this.today) {
      await updateVisit({ status: 'done', reason: null, statusChangedAt });
    } else if (edit === 'finish') {
      await updateVisit({
        status: 'skipped',
        reason: this.createText(),
        statusChangedAt,
      });
    } else {
      await updateVisit({ slot: this.random.getInteger(1, 30) });
    }
  }

  addInsight(): Promise<void> {
    const fields = {
      id: randomUUID(),
      createdAt: this.capturedAt,
      text: this.createText(),
      ...this.takePhotos(3),
    };
    return this.writeRecords('insight', {
      save: [buildLocalRecord('insight', fields)],
    });
  }

  async editInsight(): Promise<void> {
    const key = this.pickKey('insight');
    if (key) {
      const changes = this.random.pickItem<Partial<InsightFields>>([
        { text: this.createText() },
        { lat: this.random.getInteger(8, 30), lng: 80 },
        this.takePhotos(3),
      ] as const);
      await this.writeRecords('insight', { update: [{ key, changes }] });
    }
  }

  addStore(): Promise<void> {
    const fields = {
      id: randomUUID(),
      createdAt: this.capturedAt,
      name: this.createText(),
      routeId: this.account.routeId,
      ...this.takePhotos(1),
    };
    return this.writeRecords('store', {
      save: [buildLocalRecord('store', fields)],
    });
  }

  async editStore(): Promise<void> {
    const key = this.pickKey('store');
    if (key) {
      const changes = this.random.pickItem<Partial<StoreFields>>([
        { name: this.createText() },
        { address: this.createText() },
        this.takePhotos(1),
      ] as const);
      await this.writeRecords('store', { update: [{ key, changes }] });
    }
  }

  async deleteRecord(): Promise<void> {
    const type = this.random.pickItem(['visit', 'insight', 'store'] as const);
    const key = this.pickKey(type);
    if (key) {
      await this.writeRecords(type, { delete: [key] });
    }
  }

  async undoWrite(): Promise<void> {
    await this.undoLastWrite?.();
    this.undoLastWrite = null;
  }

  private async writeRecords<Type extends RecordType>(
    type: Type,
    write: RecordWrite<Type>,
  ): Promise<void> {
    this.logEvent(`  write ${type} ${JSON.stringify(write)}`);
    const inverse = await this.phone.services.syncEngine.writeRecords(
      type,
      write,
    );
    this.writeCount += 1;

    const records = this.model[type];
    const previousRecords = new Map(records);
    for (const fields of write.save ?? []) {
      records.set(
        'id' in fields ? fields.id : fields.date,
        toModelRecord(type, fields),
      );
    }
    for (const { key, changes } of write.update ?? []) {
      records.set(key, {
        ...records.get(key),
        ...toModelRecord(type, changes),
      });
    }
    write.delete?.forEach((key) => records.delete(key));

    const undoWrite = async (): Promise<void> => {
      await this.phone.services.syncEngine.writeRecords(type, inverse);
      this.model[type] = previousRecords;
    };
    this.undoLastWrite =
      type === 'visit' || type === 'attendance' ? undoWrite : null;
  }

  /** Few parties and dates make the server's one-visit-a-day rule depend on the upload order. */
  private buildVisit(partyId: unknown): VisitFields | null {
    const date = this.pickDate();
    const isTaken = [...this.model.visit.values()].some(
      (visit) =>
        visit.partyId === partyId &&
        visit.date === date &&
        visit.status !== 'rescheduled',
    );
    return isTaken
      ? null
      : buildLocalRecord('visit', {
          id: randomUUID(),
          partyId: String(partyId),
          date,
        });
  }

  private takePhotos(maxCount: number): PhotoFields {
    const photoIds = Array.from(
      { length: this.random.getInteger(0, maxCount) },
      () => randomUUID(),
    );
    for (const photoId of photoIds) {
      this.phone.photoFiles.blobsByPhotoId.set(
        photoId,
        new Blob([createPhotoBytes(photoId)], { type: 'image/png' }),
      );
    }
    return { photoIds, keptPhotoIds: [] };
  }

  private pickKey(type: RecordType): string | undefined {
    return this.random.pickItem([...this.model[type].keys()]);
  }

  private pickDate(): string {
    return addDaysToDate(this.today, this.random.getInteger(0, 2));
  }

  private createText(): string {
    return `Text ${this.random.getInteger(1, 4)}`;
  }
}

import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';
import { generateTourFixes } from '../tracks/generateTour';
import { createConfirmationPdf } from './createConfirmationPdf';
import { drawPhoto } from './drawPhoto';
import { getPointAt, type RecordUploader } from './RecordUploader';
import { TOUR_PINS } from './tourPins';

const POINTS_PER_DAY = 2_000;
const RECORDED_TOUR_START_DAY = -14;
const DOCUMENT_TITLE = '여행 확정서 Өмнөговь';

function getRelativeDate(dayOffset: number): string {
  return format(addDays(TZDate.tz('Asia/Ulaanbaatar'), dayOffset), 'yyyy-MM-dd');
}

function listTourDates(startDayOffset: number): string[] {
  return TOUR_PINS.map((_, dayIndex) => getRelativeDate(startDayOffset + dayIndex));
}

async function seedRecordedTour(uploader: RecordUploader): Promise<void> {
  const dates = listTourDates(RECORDED_TOUR_START_DAY);
  const { projectId, points } = await uploader.createTour(
    { name: 'Өмнөговийн 5 өдрийн аялал', note: 'Сөүлээс ирсэн 6 жуулчин. Жолооч Дорж, фургон.' },
    generateTourFixes({
      seed: 1,
      pointCount: dates.length * POINTS_PER_DAY,
      pointsPerDay: POINTS_PER_DAY,
      startDate: dates[0],
    }),
  );
  for (const [dayIndex, dayPins] of TOUR_PINS.entries()) {
    const dayPoints = points.filter(point => point.localDate === dates[dayIndex]);
    for (const [routeFraction, categoryId, memo, photos = []] of dayPins) {
      const pin = await uploader.createPin(getPointAt(dayPoints, routeFraction), categoryId, memo);
      for (const sceneName of photos) await uploader.createPhoto(pin, await drawPhoto(sceneName));
    }
  }
  await uploader.createDocument(projectId, DOCUMENT_TITLE, await createConfirmationPdf(dates));
}

async function seedUpcomingTour(uploader: RecordUploader): Promise<void> {
  const projectId = await uploader.createProject({
    name: '고비 사막 4박 5일',
    startDate: getRelativeDate(0),
    endDate: getRelativeDate(TOUR_PINS.length - 1),
  });
  const pdfBytes = await createConfirmationPdf(listTourDates(0));
  await uploader.createDocument(projectId, DOCUMENT_TITLE, pdfBytes);
}

/** Creates a tour that has ended and a draft that starts today. */
export async function seedTours(uploader: RecordUploader): Promise<void> {
  await seedRecordedTour(uploader);
  await seedUpcomingTour(uploader);
}

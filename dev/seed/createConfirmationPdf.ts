import { PageSizes, PDFDocument, rgb } from '@cantoo/pdf-lib';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from '../startup/devSettings';

const FONT_PATH = path.join(REPOSITORY_DIRECTORY, 'mobile/assets/fonts/Pretendard-Regular.otf');
const PIXELS_PER_POINT = 3;
const MARGIN_PT = 56;

const DESTINATIONS = [
  { ko: '바가 가즈링 촐로', mn: 'Бага газрын чулуу' },
  { ko: '차강 소브라가', mn: 'Цагаан суварга' },
  { ko: '욜링암', mn: 'Ёлын ам' },
  { ko: '홍고린 엘스', mn: 'Хонгорын элс' },
  { ko: '바양작', mn: 'Баянзаг' },
];

const PAGES = [
  {
    locale: 'ko',
    title: '여행 확정서',
    booking: '예약 번호: GB-2417\n인원: 성인 6명\n차량: 푸르공 1대\n숙소: 여행자 게르 캠프',
    itineraryTitle: '일정',
  },
  {
    locale: 'mn',
    title: 'Аяллын баталгаажуулах хуудас',
    booking: 'Захиалгын дугаар: GB-2417\nЖуулчин: 6 том хүн\nУнаа: 1 фургон\nБайр: гэр бааз',
    itineraryTitle: 'Хөтөлбөр',
  },
] as const;

/** Returns a Korean page and a Mongolian page. `dates` holds one `YYYY-MM-DD` per tour day. */
export async function createConfirmationPdf(dates: readonly string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const { locale, title, booking, itineraryTitle } of PAGES) {
    const markup = [
      `<span size="180%" foreground="#0a6f4d">${title}</span>\n`,
      booking,
      `\n<span size="130%" foreground="#0a6f4d">${itineraryTitle}</span>`,
      ...dates.map((date, dayIndex) => `${date}\t${DESTINATIONS[dayIndex]?.[locale] ?? ''}`),
    ].join('\n');
    // The standard PDF fonts have neither script, so the text is embedded as an image.
    const text = {
      text: markup,
      font: 'Pretendard 16',
      fontfile: FONT_PATH,
      dpi: 72 * PIXELS_PER_POINT,
      spacing: 36,
      rgba: true,
    };
    const image = await pdf.embedPng(await sharp({ text }).png().toBuffer());
    const { width, height } = image.scale(1 / PIXELS_PER_POINT);
    const page = pdf.addPage(PageSizes.A4);
    const top = page.getHeight() - MARGIN_PT / 2;
    page.drawRectangle({ y: top, width: page.getWidth(), color: rgb(0.04, 0.44, 0.3) });
    page.drawImage(image, { x: MARGIN_PT, y: top - MARGIN_PT - height, width, height });
  }
  return pdf.save();
}

// A worker thread's entry point, which Node loads without compilation. `workerData` is a PDF file.
import { parentPort, workerData } from 'node:worker_threads';
import { PDFDocument } from '@cantoo/pdf-lib';

// The empty password opens a file that has only an owner password, as the app's viewer does.
const requiresPassword = await PDFDocument.load(workerData, { password: '' }).then(
  () => false,
  error => error.message === 'NEEDS PASSWORD',
);
parentPort.postMessage(requiresPassword);

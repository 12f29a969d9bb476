import {
  ApiError,
  detectMimeType,
  documentUploadSchema,
  MAX_FILE_BYTES,
  mediaParentSchema,
  photoUploadSchema,
  SIGNATURE_BYTE_COUNT,
  type Photo,
} from '@ovoo/core';
import { Router, type Request } from 'express';
import multer from 'multer';
import { assertStaff, deleteMedia, getMediaFile, listDocuments, storeMedia } from './mediaRecords';
import { parseInput } from './parseInput';
import {
  applyRejectionSwitches,
  getIdParameter,
  getOwnProjectId,
  getUser,
  type ServerState,
} from './serverState';
import type { MediaFile } from './tables';

const UNSATISFIABLE_RANGE = -1;

function getUploadedFile(request: Request): MediaFile {
  const bytes = request.file?.buffer;
  if (!bytes) throw new ApiError('validation_failed', 'file: Required');
  const mimeType = detectMimeType(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  if (!mimeType) throw new ApiError('media_type_unsupported', 'file: Must be a PDF, JPEG or PNG');
  return { bytes, mimeType };
}

async function readPhotoSize(file: MediaFile): Promise<Pick<Photo, 'width' | 'height'>> {
  const { default: sharp } = await import('sharp');
  const metadata = await sharp(file.bytes)
    .metadata()
    .catch(() => null);
  if (metadata?.format === 'jpeg') return metadata.autoOrient;
  throw new ApiError('media_type_unsupported', 'file: Must be a readable JPEG');
}

function getFileFields(id: string, file: MediaFile): Pick<Photo, 'remoteId' | 'bytes' | 'deleted'> {
  return { remoteId: id, bytes: file.bytes.length, deleted: false };
}

export function createMediaRoutes(state: ServerState): Router {
  const { tables } = state;
  const parseUpload = multer({ limits: { fileSize: MAX_FILE_BYTES } }).single('file');
  return Router()
    .post('/media', parseUpload, async (request, response) => {
      const fields = parseInput(photoUploadSchema, request.body);
      applyRejectionSwitches(state, [fields]);
      const file = getUploadedFile(request);
      const photo = {
        ...fields,
        ...getFileFields(fields.id, file),
        ...(await readPhotoSize(file)),
      };
      storeMedia(tables, getUser(state, request).id, photo, file);
      response.json({ remoteId: photo.remoteId });
    })
    .get('/media/:id', (request, response) => {
      const ownerId = getUser(state, request).id;
      const { bytes, mimeType } = getMediaFile(tables, ownerId, getIdParameter(request));
      const ranges = request.range(bytes.length);
      const range = typeof ranges === 'object' ? ranges[0] : undefined;
      response.type(mimeType).set('Accept-Ranges', 'bytes');
      if (range) {
        response.set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
        response.status(206).send(bytes.subarray(range.start, range.end + 1));
      } else if (ranges === UNSATISFIABLE_RANGE) {
        response.set('Content-Range', `bytes */${bytes.length}`).status(416).end();
      } else {
        response.send(bytes);
      }
    })
    .delete('/media/:id', (request, response) => {
      const id = getIdParameter(request);
      applyRejectionSwitches(state, [{ id }]);
      deleteMedia(
        tables,
        getUser(state, request),
        id,
        parseInput(mediaParentSchema, request.query),
      );
      response.json({});
    })
    .get('/projects/:id/documents', (request, response) => {
      response.json({ documents: listDocuments(tables, getOwnProjectId(state, request)) });
    })
    .post('/projects/:id/documents', parseUpload, (request, response) => {
      const user = getUser(state, request);
      assertStaff(user);
      const projectId = getIdParameter(request);
      const fields = parseInput(documentUploadSchema, request.body);
      applyRejectionSwitches(state, [fields]);
      const file = getUploadedFile(request);
      const document = {
        ...fields,
        ...getFileFields(fields.id, file),
        projectId,
        mimeType: file.mimeType,
        uploadedBy: user.id,
        createdAt: new Date().toISOString(),
      };
      response.json(storeMedia(tables, user.id, document, file));
    });
}

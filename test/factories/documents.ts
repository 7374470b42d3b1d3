import { buildColleague } from './users';

export const SHA256 = 'a'.repeat(64);
const CREATED_AT = '2027-01-10T06:00:00Z';

export function buildPage(...items) {
  return { items, nextCursor: null };
}

export function buildFolder(id, overrides = {}) {
  return {
    id,
    name: id[0].toUpperCase() + id.slice(1),
    parentId: null,
    canWrite: true,
    canManage: false,
    documentCount: 0,
    folderCount: 0,
    ancestors: [],
    approvers: [],
    ...overrides,
  };
}

export function buildDocument(overrides = {}) {
  const { version = 1, name = 'Contract.pdf', mime = 'application/pdf', sha256 = SHA256 } = overrides;
  const file = { name, mime, sizeBytes: 2048, sha256 };
  return {
    ...file,
    id: 'contract',
    folderId: 'finance',
    pageCount: 2,
    version,
    updatedAt: CREATED_AT,
    canWrite: false,
    route: null,
    folders: [],
    versions: [{ ...file, number: version, uploader: buildColleague('fahad'), createdAt: CREATED_AT }],
    routes: [],
    ...overrides,
  };
}

export function buildRouteProgress(nextApprover) {
  return {
    state: 'pending',
    activeOrder: 2,
    stepCount: 3,
    submitter: buildColleague('fahad'),
    nextApprover: buildColleague(nextApprover),
    createdAt: CREATED_AT,
  };
}

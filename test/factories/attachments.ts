export function buildAttachment(id, overrides = {}) {
  return {
    id,
    kind: 'file',
    url: `/attachments/${id}`,
    thumbnailUrl: null,
    name: `${id}.pdf`,
    mime: 'application/pdf',
    sizeBytes: 2048,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    ...overrides,
  };
}

/** A job whose attempts each list their photos. Too costly for every job, so done on opening one. */
export function withPhotos(job) {
  const attachments = new Map(job.attachments.map((attachment) => [attachment.id, attachment]));
  const attempts = job.attempts.map((attempt) => ({
    photos: attempt.photoIds.map((id) => attachments.get(id) ?? { id, capturedAt: null }),
    uploaded: attempt.photoIds.length,
    failure: null,
    ...attempt,
  }));
  return { unsentCount: 0, ...job, attempts };
}

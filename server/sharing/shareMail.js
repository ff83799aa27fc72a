import { companyDay } from '../accounts/companyDay.js';
import { fullDay, paragraphs } from '../mail/text.js';

function contents({ includeSummary, attemptIds, includePhotos }) {
  const count = attemptIds.length;
  const attempts = `${count} ${count === 1 ? 'attempt' : 'attempts'}`;
  return [
    includeSummary && '- The job summary',
    count > 0 && `- ${attempts}${includePhotos ? ', with photos' : ''}`,
  ].filter(Boolean);
}

export const lastDay = (company, share) => fullDay(companyDay(company, new Date(share.expiresAt)));

/** The mail names the job only by its number: the details are behind the link, which expires. */
export const shareMail = ({ company, user, job, share }) => ({
  subject: `${company.name} shared job ${job.number} with you`,
  body: paragraphs(
    [
      `${user.displayName} of ${company.name} shared job ${job.number} with you:`,
      ...contents(share),
    ],
    share.url,
    `Anyone with this link can open it. It expires on ${lastDay(company, share)}.`,
    `Reply to this mail to reach ${user.displayName}.`,
  ),
});

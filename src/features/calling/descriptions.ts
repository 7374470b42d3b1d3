import { i18n, translateError } from '@/shared/i18n';
import type { CallOutcome, CallSubject } from './call-session';

export function getSubjectTitle(subject: CallSubject): string {
  return subject.type === 'call' ? subject.peer.displayName : subject.title;
}

export function describeOutcome(outcome: CallOutcome): { title: string; message: string } {
  return {
    title: i18n.t(`meetings.outcomes.${outcome.type}.title`),
    message:
      outcome.type === 'failed'
        ? translateError(outcome.error)
        : i18n.t(`meetings.outcomes.${outcome.type}.message`),
  };
}

import type { ProjectDates, ProjectStatus } from '../schemas/project';

export interface StatusFields extends ProjectDates {
  status: ProjectStatus;
}

export function isClosedStatus(status: ProjectStatus): boolean {
  return status === 'finished' || status === 'frogged';
}

/** Casting on fills an empty startDate, finishing fills an empty finishDate, and reopening clears finishDate. */
export function applyStatus(current: StatusFields, status: ProjectStatus, today: string): StatusFields {
  const isReopened = isClosedStatus(current.status) && !isClosedStatus(status);
  const finishDate = isReopened ? null : current.finishDate;

  return {
    status,
    startDate: status === 'active' ? (current.startDate ?? today) : current.startDate,
    finishDate: status === 'finished' ? (finishDate ?? today) : finishDate,
  };
}

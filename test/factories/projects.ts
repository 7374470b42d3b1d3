import { createFakeServices } from '../fakes';
import { buildColleague } from './users';

export const PROJECT_ID = '00000000-0000-4000-8000-000000000001';
export const TIMER_TARGET = { projectId: PROJECT_ID, projectName: 'Banking', taskId: null, taskTitle: null };

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildProject(overrides = {}) {
  return {
    id: PROJECT_ID,
    name: 'Banking',
    description: '',
    memberIds: ['sara'],
    members: [],
    isLead: false,
    taskCount: 4,
    doneTaskCount: 1,
    progress: 0.25,
    ...overrides,
  };
}

export function buildTask(overrides = {}) {
  return {
    id: 'task',
    projectId: PROJECT_ID,
    projectName: 'Banking',
    title: 'Review limits',
    description: '',
    status: 'todo',
    dueDate: null,
    assigneeId: null,
    assignee: null,
    canEdit: false,
    ...overrides,
  };
}

export function buildEntry(date, minutes, overrides = {}) {
  return {
    ...TIMER_TARGET,
    id: `${date}-${minutes}`,
    date,
    minutes,
    note: null,
    source: 'manual',
    ...overrides,
  };
}

/** The week of Sunday 10 January 2027. */
export function buildTimesheet(entries = [], overrides = {}) {
  return {
    id: null,
    userId: 'sara',
    user: buildColleague('sara'),
    weekStart: '2027-01-10',
    weekEnd: '2027-01-16',
    state: 'draft',
    totalMinutes: entries.reduce((total, entry) => total + entry.minutes, 0),
    entries,
    reviews: [],
    canDecide: false,
    ...overrides,
  };
}

/** Services whose server has one project with no tasks. */
export function createProjectServices() {
  const services = createFakeServices();
  services.api
    .on('GET /projects', buildPage([buildProject()]))
    .on(`GET /projects/${PROJECT_ID}`, buildProject())
    .on(`GET /projects/${PROJECT_ID}/tasks`, buildPage([]));
  return services;
}

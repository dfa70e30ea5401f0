export const COURSE_KINDS = { module: 'Module', course: 'Course' };

export const SUBJECTS = {
  seating: 'Seating',
  mobility: 'Mobility',
  transfer: 'Transfers',
  pressure: 'Pressure care',
};

export const WEBINAR_STATUSES = { scheduled: 'Scheduled', live: 'Live', ended: 'Ended' };

/** The zones in which a webinar can be scheduled. Viewers see its time in their own. */
export const SCHEDULE_ZONES = {
  'Australia/Sydney': 'Sydney, Melbourne, Canberra, Hobart',
  'Australia/Brisbane': 'Brisbane',
  'Australia/Adelaide': 'Adelaide',
  'Australia/Darwin': 'Darwin',
  'Australia/Perth': 'Perth',
  'Pacific/Auckland': 'Auckland, Wellington, Christchurch',
};
export type ScheduleZone = keyof typeof SCHEDULE_ZONES;

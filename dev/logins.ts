import type { UserRow } from '@server/features/me/me.tables';

export const PASSWORD = 'plumbline-dev';

type Login = Pick<UserRow, 'email' | 'name' | 'profession' | 'region'> & Partial<UserRow> & { about: string };

/** The test logins. Every person and number here is made up. */
export const LOGINS = {
  clinician: {
    about: 'Clinician with a full caseload',
    email: 'clinician@plumbline.test',
    name: 'Imogen Hartley',
    profession: 'ot',
    region: 'AU-NSW',
    registrationNo: 'OCC0009990001',
  },
  empty: {
    about: 'Clinician with an empty account',
    email: 'new@plumbline.test',
    name: 'Tama Whitiora',
    profession: 'physio',
    region: 'NZ-WGN',
  },
  dealer: {
    about: 'Verified dealer, Australia',
    email: 'dealer@plumbline.test',
    name: 'Marco Bellini',
    profession: 'dealer_staff',
    region: 'AU-NSW',
    role: 'dealer',
    dealerStatus: 'verified',
    businessNumber: '34999000001',
  },
  nzDealer: {
    about: 'Verified dealer, New Zealand',
    email: 'dealer.nz@plumbline.test',
    name: 'Ngaire Sutherland',
    profession: 'dealer_staff',
    region: 'NZ-AUK',
    role: 'dealer',
    dealerStatus: 'verified',
    businessNumber: '9429999000012',
  },
  pendingDealer: {
    about: 'Dealer waiting for verification',
    email: 'pending@plumbline.test',
    name: 'Priya Raman',
    profession: 'dealer_staff',
    region: 'AU-VIC',
    dealerStatus: 'pending',
    businessNumber: '15999000002',
  },
  admin: {
    about: 'Supplier admin (web)',
    email: 'admin@plumbline.test',
    name: 'Alex Donnelly',
    profession: 'ahp',
    region: 'AU-VIC',
    role: 'admin',
  },
} satisfies Record<string, Login>;

export type LoginName = keyof typeof LOGINS;

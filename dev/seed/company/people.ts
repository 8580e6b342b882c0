import { TEST_LOGINS } from '../../testLogins';

export interface Person {
  email: string;
  name: string;
  region: string;
}

export interface Area {
  name: string;
  lat: number;
  lng: number;
}

export type AttendanceToday =
  'notMarked' | 'present' | 'locationMissing' | 'mockLocation' | 'leave';

export interface Supervisor extends Person {
  managerEmail: string;
  attendanceToday: AttendanceToday;
}

export interface Colleague extends Supervisor {
  distributorNames: [string, string];
  achievementPercent: number;
  areas: [Area, ...Area[]];
}

const CHENNAI_TEAM = {
  region: 'Chennai South',
  managerEmail: TEST_LOGINS.manager.email,
};
const COIMBATORE_TEAM = {
  region: 'Coimbatore',
  managerEmail: 'priya.raman@example.com',
};

export const MANAGERS: Person[] = [
  {
    email: CHENNAI_TEAM.managerEmail,
    name: 'Arjun Menon',
    region: CHENNAI_TEAM.region,
  },
  {
    email: COIMBATORE_TEAM.managerEmail,
    name: 'Priya Raman',
    region: COIMBATORE_TEAM.region,
  },
];

export const MAIN_SUPERVISOR: Supervisor = {
  ...CHENNAI_TEAM,
  email: TEST_LOGINS.supervisor.email,
  name: 'Meera Krishnan',
  attendanceToday: 'notMarked',
};

export const OFFLINE_COLLEAGUE_EMAIL = 'ravi.varma@example.com';

export const COLLEAGUES: Colleague[] = [
  {
    ...CHENNAI_TEAM,
    email: OFFLINE_COLLEAGUE_EMAIL,
    name: 'Ravi Varma',
    attendanceToday: 'notMarked',
    distributorNames: ['Pallava Agencies', 'GST Road Traders'],
    achievementPercent: 71.9,
    areas: [
      { name: 'Tambaram Market', lat: 12.9249, lng: 80.115 },
      { name: 'Chromepet', lat: 12.9516, lng: 80.1402 },
      { name: 'Pallavaram', lat: 12.9675, lng: 80.1491 },
    ],
  },
  {
    ...CHENNAI_TEAM,
    email: 'joseph.thomas@example.com',
    name: 'Joseph Thomas',
    attendanceToday: 'locationMissing',
    distributorNames: ['Coromandel Marketing', 'Seashore Agencies'],
    achievementPercent: 58,
    areas: [
      { name: 'Sholinganallur', lat: 12.901, lng: 80.2279 },
      { name: 'Thoraipakkam', lat: 12.9386, lng: 80.2342 },
      { name: 'Navalur', lat: 12.8459, lng: 80.2265 },
    ],
  },
  {
    ...CHENNAI_TEAM,
    email: 'kiran.babu@example.com',
    name: 'Kiran Babu',
    attendanceToday: 'mockLocation',
    distributorNames: ['Chola Distributors', 'Lakeview Traders'],
    achievementPercent: 66.4,
    areas: [
      { name: 'Medavakkam', lat: 12.9171, lng: 80.1923 },
      { name: 'Madipakkam', lat: 12.9647, lng: 80.1961 },
      { name: 'Nanganallur', lat: 12.9807, lng: 80.1882 },
    ],
  },
  {
    ...CHENNAI_TEAM,
    email: 'farah.sheikh@example.com',
    name: 'Farah Sheikh',
    attendanceToday: 'present',
    distributorNames: ['Pandian Sales Corporation', 'Panagal Agencies'],
    achievementPercent: 81.2,
    areas: [
      { name: 'Pondy Bazaar', lat: 13.0405, lng: 80.2367 },
      { name: 'West Mambalam', lat: 13.0383, lng: 80.2209 },
      { name: 'Ashok Nagar', lat: 13.0353, lng: 80.2093 },
    ],
  },
  {
    ...CHENNAI_TEAM,
    email: 'divya.nair@example.com',
    name: 'Divya Nair',
    attendanceToday: 'leave',
    distributorNames: ['Arcot Trade Links', 'Mount Agencies'],
    achievementPercent: 101.3,
    areas: [
      { name: 'Porur Junction', lat: 13.0354, lng: 80.1582 },
      { name: 'Valasaravakkam', lat: 13.0418, lng: 80.1754 },
      { name: 'Ramapuram', lat: 13.0297, lng: 80.1817 },
    ],
  },
  {
    ...COIMBATORE_TEAM,
    email: 'senthil.kumar@example.com',
    name: 'Senthil Kumar',
    attendanceToday: 'present',
    distributorNames: ['Kongu Distributors', 'Siruvani Agencies'],
    achievementPercent: 77.5,
    areas: [
      { name: 'Gandhipuram', lat: 11.0183, lng: 76.9674 },
      { name: 'RS Puram', lat: 11.0089, lng: 76.9502 },
    ],
  },
  {
    ...COIMBATORE_TEAM,
    email: 'nisha.george@example.com',
    name: 'Nisha George',
    attendanceToday: 'notMarked',
    distributorNames: ['Anaimalai Marketing', 'Avinashi Road Traders'],
    achievementPercent: 63.8,
    areas: [
      { name: 'Peelamedu', lat: 11.0291, lng: 77.0064 },
      { name: 'Singanallur', lat: 10.9994, lng: 77.0324 },
    ],
  },
];

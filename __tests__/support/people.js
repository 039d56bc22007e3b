import { server } from './app';

export const addUser = (admin, name, fields) =>
  admin.post('/users', {
    name,
    email: `user${crypto.randomUUID()}@example.org`,
    ...fields,
  });

export async function addUsers(admin, count) {
  for (let index = 1; index <= count; index += 1) {
    await addUser(admin, `Devotee ${index}`);
  }
}

export const submitVolunteer = (name, fields) =>
  server.post('/public/volunteers', {
    name,
    email: 'applicant@example.org',
    phone: '098200 00001',
    area: 'food',
    ...fields,
  });

export const submitInquiry = (name, fields) =>
  server.post('/public/inquiries', {
    name,
    email: 'sender@example.org',
    subject: 'Hall booking',
    message: 'Is the hall free in March?',
    ...fields,
  });

export const submitRegistration = (name, fields) =>
  server.post('/public/registrations', {
    name,
    phone: '098200 00002',
    programme: 'yoga',
    sessionLabel: 'Morning batch',
    ...fields,
  });

/** Returns the records of a shared CSV file, each still as one line of text. */
export const getCsvLines = file => file.content.toString().trim().split('\r\n');

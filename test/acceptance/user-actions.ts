import { PASSWORD } from '../support/test-company';

/** Fills and saves the new-user form for an agent named Rina Wati. */
export async function submitNewAgent(phone, email, password) {
  await phone.getButton('Add user').click();
  await phone.getField('Name').fill('Rina Wati');
  await phone.getField('Phone').fill('0812 0000 0009');
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.getOption(/^\W*Agent/).click();
  await phone.getButton('Save').click();
}

export async function submitCredentials(phone, email, password = PASSWORD) {
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.getButton('Sign in').click();
}

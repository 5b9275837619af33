import type { FieldDescriptor } from '../widgets/form/field-descriptor';

interface Credentials {
  email: string;
  password: string;
}

export const SIGN_IN_FIELDS: FieldDescriptor<Credentials>[] = [
  { name: 'email', label: 'Email', type: 'email' },
  { name: 'password', label: 'Password', type: 'password' },
];

export const SIGN_UP_FIELDS: FieldDescriptor<Credentials & { displayName: string }>[] = [
  { name: 'displayName', label: 'Your name', type: 'name', hint: 'As your parish knows you.' },
  { name: 'email', label: 'Email', type: 'email' },
  { name: 'password', label: 'Password', type: 'newPassword', hint: 'At least 8 characters.' },
];

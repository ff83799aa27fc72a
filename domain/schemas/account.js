import * as yup from 'yup';
import * as field from './fields.js';

export const ROLES = ['server', 'admin'];

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

// Spaces are part of a password, so it is not trimmed.
const password = () => yup.string().typeError('validation.text').required(field.REQUIRED);

export const companySchema = field.record({
  name: field.requiredText(),
  timeZone: field.requiredText().test('timeZone', 'validation.timeZone', isTimeZone),
});

export const roleSchema = field.record({ role: field.choice(ROLES).required(field.REQUIRED) });

export const passwordSchema = field.record({
  password: password().min(8, 'validation.passwordLength').max(200, 'validation.passwordLength'),
});

export const userSchema = field.record({
  email: field.email().required(field.REQUIRED),
  displayName: field.requiredText(),
});

export const signInSchema = field.record({
  email: field.email().required(field.REQUIRED),
  password: password(),
});

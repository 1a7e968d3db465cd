import { array, boolean, type InferType, object, string } from 'yup';
import { newPasswordFields, ROLES, usernameSchema } from './user';

export const userFormSchema = object({
  username: usernameSchema,
  role: string().oneOf(ROLES).required(),
  active: boolean().required(),
  siteIds: array(string().required())
    .required()
    .when('role', { is: 'attendant', then: (schema) => schema.min(1, 'Choose at least one site') }),
});
export type UserFormValues = InferType<typeof userFormSchema>;

export const newPasswordSchema = object(newPasswordFields);
export type NewPasswordValues = InferType<typeof newPasswordSchema>;

export const newUserFormSchema = userFormSchema.concat(newPasswordSchema);
export type NewUserFormValues = InferType<typeof newUserFormSchema>;

export const passwordChangeSchema = newPasswordSchema.shape({
  currentPassword: string().required('Enter your current password'),
});
export type PasswordChangeValues = InferType<typeof passwordChangeSchema>;

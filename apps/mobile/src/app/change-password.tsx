export { ChangePasswordScreen as default } from '../features/users/change-password-screen';

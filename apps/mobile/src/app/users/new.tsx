export { NewUserScreen as default } from '../../features/users/new-user-screen';

export { UserScreen as default } from '../../features/users/user-screen';

export { UserListScreen as default } from '../../features/users/user-list-screen';

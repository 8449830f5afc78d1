export { SignInAgainScreen as default } from '../features/session/sign-in-again-screen';

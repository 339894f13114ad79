export { ProfileSetupScreen as default } from '../../components/signIn/ProfileSetupScreen';

export { NewConventionScreen as default } from '../../../components/conventions/NewConventionScreen';

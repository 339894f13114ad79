export { ConventionsScreen as default } from '../../../components/conventions/ConventionsScreen';

export { RoomsScreen as default } from '../../../../../components/admin/RoomsScreen';

export { DetailsScreen as default } from '../../../../../components/admin/DetailsScreen';
